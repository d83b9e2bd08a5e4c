import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns `leaveForm`, for a form screen after a successful submit: it goes back, or opens the
 * detail screen of the resource that was created.
 */
export function useLeaveForm() {
  const navigation = useNavigation();
  return (created?: { screen: keyof ReactNavigation.RootParamList; id: string }) => {
    // The user may have left while the request was running.
    if (!navigation.isFocused()) return;
    if (created) navigation.dispatch(StackActions.replace(created.screen, { id: created.id }));
    else navigation.goBack();
  };
}
