import { describe, expect, test } from 'vitest';
import { updateRole } from '../src/features/users/queries.js';
import { createThread, uploadImage } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, database, createMember } = await startTestServer();

const getUserRow = async ({ id }) =>
  (await database.query('SELECT * FROM users WHERE id = $1', [id])).rows[0];

async function createMemberWithProfile() {
  const member = await createMember();
  const avatar = await uploadImage(member, 'avatar');
  const update = { bio: 'Xin chào', cityId: 'jp-osaka', avatarUrl: avatar.url, discoverable: true };
  const { body: user } = await member.api.put('/me').send(update).expect(200);
  await database.query('UPDATE users SET approx_lat = 34.69, approx_lng = 135.5 WHERE id = $1', [
    member.id,
  ]);
  return { ...member, user };
}

describe('profile', () => {
  test('an edit keeps the omitted fields', async () => {
    const { api, user } = await createMemberWithProfile();
    await api
      .put('/me')
      .send({ displayName: ' Mai ' })
      .expect(200, { ...user, displayName: 'Mai' });
  });

  test('accepts the account as it was returned', async () => {
    const { api, user } = await createMemberWithProfile();
    await api.put('/me').send(user).expect(200, user);
  });

  test('a city sets the country', async () => {
    const { user } = await createMemberWithProfile();
    expect(user).toMatchObject({ country: 'JP', city: { nameJa: '大阪市' } });
  });

  test('null clears the avatar and the city', async () => {
    const { api } = await createMemberWithProfile();
    const { body } = await api.put('/me').send({ avatarUrl: null, cityId: null });
    expect(body).toMatchObject({ avatarUrl: null, city: null });
  });

  test('names each invalid field', async () => {
    const { api } = await createMember();
    const { body } = await api
      .put('/me')
      .send({ displayName: 'A', cityId: 'atlantis' })
      .expect(400);
    expect(body.fieldErrors).toEqual({ displayName: 'too_short', cityId: 'invalid' });
  });

  test('members cannot set their own role', async () => {
    const { api } = await createMember();
    expect((await api.put('/me').send({ role: 'moderator' })).body.role).toBe('member');
  });

  test('leaving People nearby erases the coordinates', async () => {
    const member = await createMemberWithProfile();
    await member.api.put('/me').send({ discoverable: false }).expect(200);
    expect(await getUserRow(member)).toMatchObject({ approx_lat: null, approx_lng: null });
  });

  test('the public profile holds no email, coordinates or ban', async () => {
    const { user } = await createMemberWithProfile();
    const { email, needsDisplayName, discoverable, ...publicFields } = user;
    await guest
      .get(`/users/${user.id}`)
      .expect(200, { ...publicFields, banned: null, isBlocked: false, isHidden: false });
  });
});

describe('account deletion', () => {
  test('erases the profile, email, location and sessions', async () => {
    const member = await createMemberWithProfile();
    await member.api.delete('/me').expect(204);

    await member.api.get('/me').expect(401);
    await guest.get(`/users/${member.id}`).expect(404);
    expect(await getUserRow(member)).toMatchObject({
      email: null,
      bio: '',
      city_id: null,
      approx_lat: null,
      banned_email_hash: null,
    });
  });

  test('deletes the avatar file at once', async () => {
    const { api, user } = await createMemberWithProfile();
    await api.delete('/me');
    await guest.get(new URL(user.avatarUrl).pathname).expect(404);
  });

  test('keeps posts and their images under "Deleted user"', async () => {
    const member = await createMemberWithProfile();
    const { url } = await uploadImage(member);
    const { id } = await createThread(member, { imageUrls: [url] });
    await member.api.delete('/me');

    const { body } = await guest.get(`/threads/${id}`).expect(200);
    expect(body.author).toMatchObject({
      displayName: 'Deleted user',
      avatarUrl: null,
      isDeleted: true,
    });
    await guest.get(new URL(url).pathname).expect(200);
  });

  test('erases saved items', async () => {
    const member = await createMember();
    await member.api.put(`/me/saved/thread/${(await createThread(member)).id}`).expect(204);
    await member.api.delete('/me');

    const { rowCount } = await database.query('SELECT FROM saved_items WHERE user_id = $1', [
      member.id,
    ]);
    expect(rowCount).toBe(0);
  });
});

test('granting the moderator role opens the report queue', async () => {
  const member = await createMember();
  await updateRole(database, member.email, 'moderator');
  await member.api.get('/moderation/reports').expect(200);
});

test('revoking the moderator role closes the report queue to an open session', async () => {
  const moderator = await createMember({ role: 'moderator' });
  await updateRole(database, moderator.email, 'member');
  await moderator.api.get('/moderation/reports').expect(403);
});

test.each(['\u200b\u200b', 'Deleted user'])('refuses the display name %j', async (displayName) => {
  const { api } = await createMember();
  await api.put('/me').send({ displayName }).expect(400);
});
