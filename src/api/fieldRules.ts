// Generated from server/openapi.json by `npm run api:generate`. Do not edit.
export const fieldRules = {
  suggestDictionaryCorrection: {"senseNumber":{"isRequired":false,"minimum":1,"maximum":9007199254740991},"meaning":{"isRequired":true,"minLength":1,"maxLength":300},"note":{"isRequired":false,"minLength":0,"maxLength":500}},
  decideDictionaryCorrection: {"decision":{"isRequired":true}},
  saveWord: {"entryId":{"isRequired":true}},
  reviewSavedWord: {"rating":{"isRequired":true},"reviewCount":{"isRequired":true,"minimum":0,"maximum":9007199254740991}},
  requestCode: {"email":{"isRequired":true,"minLength":1,"maxLength":254},"language":{"isRequired":false}},
  verifyCode: {"email":{"isRequired":true,"minLength":1,"maxLength":254},"code":{"isRequired":true}},
  updateMe: {"displayName":{"isRequired":true,"minLength":2,"maxLength":40},"bio":{"isRequired":false,"minLength":0,"maxLength":300},"avatarUrl":{"isRequired":false,"maxLength":500},"cityId":{"isRequired":false},"country":{"isRequired":false},"discoverable":{"isRequired":false}},
  markNotificationsRead: {"ids":{"isRequired":false,"maxItems":100}},
  updateNotificationSettings: {"reply":{"isRequired":true},"message":{"isRequired":true},"moderation":{"isRequired":true}},
  createReport: {"targetType":{"isRequired":true},"targetId":{"isRequired":true},"reason":{"isRequired":true},"note":{"isRequired":false,"minLength":0,"maxLength":500}},
  createDecision: {"targetType":{"isRequired":true},"targetId":{"isRequired":true},"decision":{"isRequired":true}},
  createThread: {"topic":{"isRequired":true},"title":{"isRequired":true,"minLength":5,"maxLength":120},"body":{"isRequired":false,"minLength":0,"maxLength":5000},"imageUrls":{"isRequired":false,"maxItems":4}},
  updateThread: {"topic":{"isRequired":true},"title":{"isRequired":true,"minLength":5,"maxLength":120},"body":{"isRequired":false,"minLength":0,"maxLength":5000},"imageUrls":{"isRequired":false,"maxItems":4}},
  createReply: {"body":{"isRequired":true,"minLength":1,"maxLength":3000}},
  updateReply: {"body":{"isRequired":true,"minLength":1,"maxLength":3000}},
};
