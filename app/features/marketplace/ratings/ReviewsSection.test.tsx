import { screen } from '@testing-library/react-native';

import { buildRating, mockRatings } from '../../../../test/fixtures/ratings';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ReviewsSection } from './ReviewsSection';

const LISTING = { target: { targetType: 'store', targetId: 'store-1' }, name: 'Jasmine House', store: buildStore() };

function renderReviews(user, store = LISTING.store) {
  return renderScreen(() => <ReviewsSection listing={{ ...LISTING, store }} />, { user });
}

describe('ReviewsSection', () => {
  it('shows the average and the histogram', async () => {
    mockRatings([5, 5, 3].map((stars, index) => buildRating({ id: `rating-${index}`, stars })));

    await renderReviews();

    expect(screen.getByText('4.3')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 stars: 2 ratings')).toBeOnTheScreen();
  });

  it("shows the owner's reply", async () => {
    mockRatings([buildRating({ reply: { text: 'Thank you', repliedAt: '2027-02-11T12:00:00Z' } })]);

    await renderReviews();

    expect(screen.getByText('Thank you')).toBeOnTheScreen();
  });

  it("shows the member's own rating once", async () => {
    const ownRating = buildRating({ userId: 'user-1', text: 'My review' });
    mockRatings([ownRating], ownRating);

    await renderReviews(buildUser());

    expect(screen.getAllByText('My review')).toHaveLength(1);
  });

  it('tells the author why their rating is hidden', async () => {
    mockRatings([], buildRating({ status: 'hidden', hiddenReason: 'Advertising' }));

    await renderReviews(buildUser());

    expect(screen.getByText(/hidden this rating.*Advertising/)).toBeOnTheScreen();
  });

  it('tells the author that their rating is pending', async () => {
    mockRatings([], buildRating({ status: 'pending' }));

    await renderReviews(buildUser());

    expect(screen.getByText(/Your review is waiting for a moderator/)).toBeOnTheScreen();
  });

  it('tells the owner that their reply is pending', async () => {
    const reply = { text: 'See example.com', repliedAt: '2027-02-11T12:00:00Z', status: 'pending' };
    mockRatings([buildRating({ reply })]);

    await renderReviews(buildUser(), buildStore({ allowedActions: OWNER_ACTIONS }));

    expect(screen.getByText(/Your reply is waiting for a moderator/)).toBeOnTheScreen();
  });

  it('marks the review of a member who redeemed a claim', async () => {
    mockRatings([buildRating({ hasRedeemedClaim: true }), buildRating({ id: 'rating-2' })]);

    await renderReviews();

    expect(screen.getAllByText('Used a voucher here')).toHaveLength(1);
  });

  it('explains what is checked', async () => {
    mockRatings([buildRating()]);
    await renderReviews();

    await pressControl('How reviews are checked');

    expect(screen.getByText(/We do not check that they bought anything/)).toBeOnTheScreen();
  });

  it("deletes the member's rating after a confirmation", async () => {
    mockRatings([buildRating()], buildRating());
    await renderReviews(buildUser());
    mockApi.onDelete('/ratings/rating-1').reply(204);
    mockRatings([]);

    await pressControl('Delete rating');
    await pressControl('Delete');

    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
  });

  it('lets the owner reply', async () => {
    mockRatings([buildRating()]);
    const { onNavigate } = await renderReviews(
      buildUser({ id: 'owner-1' }),
      buildStore({ allowedActions: OWNER_ACTIONS }),
    );

    await pressControl('Reply');

    expect(onNavigate).toHaveBeenCalledWith('ReplyForm', { ratingId: 'rating-1' });
  });

  it('lets the owner delete a reply', async () => {
    mockRatings([buildRating({ reply: { text: 'Thank you', repliedAt: '2027-02-11T12:00:00Z' } })]);
    await renderReviews(buildUser({ id: 'owner-1' }), buildStore({ allowedActions: OWNER_ACTIONS }));
    mockApi.onDelete('/ratings/rating-1/reply').reply(204);

    await pressControl('Delete reply');
    await pressControl('Delete');

    expect(mockApi.history.delete).toMatchObject([{ url: '/ratings/rating-1/reply' }]);
  });

  it('gives other members no Reply button', async () => {
    mockRatings([buildRating()]);

    await renderReviews(buildUser());

    expect(screen.queryByRole('button', { name: 'Reply' })).not.toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    mockApi.onGet().reply(createPendingReply);

    await renderReviews();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('recovers from a lost connection with one retry', async () => {
    mockApi.onGet('/ratings').networkError();
    mockApi.onGet('/ratings/summary').networkError();
    await renderReviews();
    mockRatings([buildRating({ text: 'Lovely' })]);

    await pressControl('Try again');

    expect(screen.getByText('Lovely')).toBeOnTheScreen();
  });
});

describe("a review's menu", () => {
  async function openMenu(user) {
    mockRatings([buildRating({ text: 'Cheap phones' })]);
    const rendered = await renderReviews(user);
    await pressControl('Report or block Layla');
    return rendered;
  }

  it('opens the report form for the review', async () => {
    const { onNavigate } = await openMenu();

    await pressControl('Report this review');

    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'rating', targetId: 'rating-1' });
  });

  it("replaces a blocked author's only review with an explanation", async () => {
    await openMenu(buildUser());
    mockApi.onPost('/me/blocks', { ratingId: 'rating-1' }).reply(204);
    mockApi.onGet('/ratings').reply(200, createPage([]));

    await pressControl('Block this person');
    await pressControl('Block');

    expect(screen.queryByText('Cheap phones')).toBeNull();
    expect(screen.getByText('Reviews by people you blocked are hidden.')).toBeOnTheScreen();
  });

  it('shows why a block failed', async () => {
    await openMenu(buildUser());
    mockApi.onPost('/me/blocks').networkError();

    await pressControl('Block this person');
    await pressControl('Block');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });

  it('leads a visitor who wants to block to the sign-in', async () => {
    const { onNavigate } = await openMenu();

    await pressControl('Block this person');
    await pressControl('Sign in');

    expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
  });
});
