import { expect, test } from 'vitest';
import { listAllIds, listAllItems, postDecision, reportContent } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createPlace } from './support.js';

const { guest, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });

async function putReview(member, place, stars, text = 'Tư vấn rõ ràng') {
  return (await member.api.put(`/places/${place.id}/review`).send({ stars, text }).expect(200))
    .body;
}

async function getRating(place) {
  const { ratingAvg, ratingCount, starCounts } = (await guest.get(`/places/${place.id}`)).body;
  return { ratingAvg, ratingCount, starCounts };
}

async function createReviewedPlace(stars = 4) {
  const [place, author] = await Promise.all([createPlace(moderator), createMember()]);
  return { place, author, review: await putReview(author, place, stars) };
}

test('the average rounds half up to one decimal', async () => {
  const place = await createPlace(moderator);
  for (const stars of [4, 4, 4, 5]) await putReview(await createMember(), place, stars);
  expect(await getRating(place)).toEqual({
    ratingAvg: 4.3,
    ratingCount: 4,
    starCounts: [0, 0, 0, 3, 1],
  });
});

test('a second review replaces the first', async () => {
  const { place, author, review } = await createReviewedPlace();
  expect(await putReview(author, place, 2)).toMatchObject({ id: review.id, stars: 2 });
  expect(await getRating(place)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});

test('three reports remove a review from the rating, and a restore returns it', async () => {
  const { place, review } = await createReviewedPlace();
  for (let index = 0; index < 3; index += 1)
    await reportContent(await createMember(), 'review', review.id);
  expect(await getRating(place)).toEqual({
    ratingAvg: 0,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
  });
  expect(await listAllIds(guest, `/places/${place.id}/reviews`)).toEqual([]);

  await postDecision(moderator, 'restore', 'review', review.id);
  expect(await getRating(place)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('editing a hidden review leaves it hidden', async () => {
  const { place, author, review } = await createReviewedPlace();
  await postDecision(moderator, 'hide', 'review', review.id);
  expect((await putReview(author, place, 5)).status).toBe('hidden');
  expect((await getRating(place)).ratingCount).toBe(0);
});

test('only the author can delete a review', async () => {
  const { place, author, review } = await createReviewedPlace();
  await (await createMember()).api.delete(`/reviews/${review.id}`).expect(403);
  await author.api.delete(`/reviews/${review.id}`).expect(204);
  expect((await getRating(place)).ratingCount).toBe(0);
});

test('the rating matches the visible reviews after concurrent writes, hiding and deletion', async () => {
  const place = await createPlace(moderator);
  const members = await Promise.all(Array.from({ length: 15 }, () => createMember()));
  const reviews = await Promise.all(
    members.map(
      async (member) =>
        (await Promise.all([putReview(member, place, 1), putReview(member, place, 5)]))[0],
    ),
  );
  const responses = await Promise.all(
    members.flatMap(({ api }, index) => [
      api.put(`/places/${place.id}/review`).send({ stars: (index % 5) + 1 }),
      index % 3 === 0
        ? api.delete(`/reviews/${reviews[index].id}`)
        : postDecision(
            moderator,
            index % 3 === 1 ? 'hide' : 'restore',
            'review',
            reviews[index].id,
          ),
    ]),
  );

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  const visibleReviews = await listAllItems(guest, `/places/${place.id}/reviews`, { limit: 3 });
  const starTotal = visibleReviews.reduce((total, { stars }) => total + stars, 0);
  expect(await getRating(place)).toMatchObject({
    ratingCount: visibleReviews.length,
    ratingAvg: Math.round((starTotal * 10) / visibleReviews.length) / 10,
  });
});

test("a blocked member's review leaves the blocker's list", async () => {
  const { place, author } = await createReviewedPlace();
  const { api } = await createMember();
  await api.put(`/me/blocks/${author.id}`);
  expect(await listAllIds(api, `/places/${place.id}/reviews`)).toEqual([]);
});

test("a deleted account's review stays without its name", async () => {
  const { place, author } = await createReviewedPlace();
  await author.api.delete('/me').expect(204);
  expect(await listAllItems(guest, `/places/${place.id}/reviews`)).toMatchObject([
    { author: { isDeleted: true } },
  ]);
});

test('My posts lists a review under its place', async () => {
  const { place, author } = await createReviewedPlace();
  expect(await listAllItems(author.api, '/me/posts')).toMatchObject([
    { title: place.name, excerpt: '★★★★☆ Tư vấn rõ ràng', parent: { type: 'place', id: place.id } },
  ]);
});

test("deleting a place removes its reviews from their authors' posts", async () => {
  const { place, author } = await createReviewedPlace();
  await moderator.api.delete(`/places/${place.id}`).expect(204);
  expect(await listAllIds(author.api, '/me/posts')).toEqual([]);
});

test('a review written while its place is deleted succeeds or gets 404', async () => {
  const member = await createMember();
  for (let attempt = 0; attempt < 10; attempt++) {
    const place = await createPlace(moderator);

    const [response] = await Promise.all([
      member.api.put(`/places/${place.id}/review`).send({ stars: 4 }),
      moderator.api.delete(`/places/${place.id}`).expect(204),
    ]);

    expect([200, 404]).toContain(response.status);
  }
});
