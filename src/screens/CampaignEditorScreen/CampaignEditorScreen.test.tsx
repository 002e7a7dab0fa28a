import { screen, waitFor } from '@testing-library/react-native';

import type { BrandOwnerOptions } from '@dev/scenario';
import { createTestServer, enterText, pressButton, renderApp, selectOption } from '@test/app';

describe('a new campaign', () => {
  /** Opens the editor with a title and a commission of 12 entered. */
  async function fillNewCampaign(ownerOptions?: BrandOwnerOptions) {
    const server = createTestServer();
    const user = await server.scenario.createBrandOwner(ownerOptions);
    const app = await renderApp({ server, user, route: '/editor' });
    await enterText('Title', 'Spring sale');
    await enterText('Commission', '12');
    return { ...app, owner: user };
  }

  async function publishAndWait() {
    await pressButton('Publish');
    await screen.findByRole('radio', { name: 'Overview' });
  }

  test('acceptance 3: a published fixed 8.00 USD campaign appears in a promoter’s Discover', async () => {
    const { server, unmount } = await fillNewCampaign();
    await enterText('Destination', 'ember.example/spring');
    await selectOption('Fixed');
    await enterText('Commission', '8.00');

    await publishAndWait();
    unmount();
    await renderApp({ server, user: await server.scenario.createPromoter(), route: '/discover' });

    expect(await screen.findByRole('button', { name: /Spring sale/ })).toHaveTextContent(
      /\$8\.00per signup/,
    );
  });

  test('the preview follows the typed title and commission', async () => {
    await fillNewCampaign();

    expect(screen.getByText('Spring sale')).toBeOnTheScreen();
    expect(screen.getByText('12%')).toBeOnTheScreen();
  });

  test.each([
    ['USD', 'On a $50.00 sale you pay $6.00.'],
    ['JPY', 'On a ¥5,000 sale you pay ¥600.'],
  ])('the example commission uses the owner’s currency, %s', async (currency, expectedText) => {
    await fillNewCampaign({ currency });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a local brand without a website publishes with link codes and no destination', async () => {
    const { server } = await fillNewCampaign({ brand: { category: 'local', website: null } });

    await publishAndWait();

    expect(server.state.campaigns).toMatchObject([
      { status: 'active', acceptsLinkCodes: true, destinationUrl: null },
    ]);
  });

  test('Save draft returns to a list that shows the draft', async () => {
    await fillNewCampaign();

    await pressButton('Save draft');

    expect(await screen.findByRole('button', { name: /Spring sale/ })).toHaveTextContent(/Draft/);
  });

  test('the values chosen in sheets are saved', async () => {
    const { server } = await fillNewCampaign();

    await pressButton(/Cookie window/);
    await selectOption('60 days');
    await pressButton(/Monthly budget/);
    await enterText('Amount', '250,50');
    await pressButton('Done');
    await pressButton(/Category/);
    await selectOption('Product');
    await publishAndWait();

    expect(server.state.campaigns).toMatchObject([
      { cookieDays: 60, budgetCap: '250.50', category: 'product' },
    ]);
  });

  test('a day count out of range is refused in its sheet', async () => {
    await fillNewCampaign();

    await pressButton(/Approval hold/);
    await enterText('Number of days', '61');
    await pressButton('Done');

    expect(await screen.findByText('Enter a whole number from 0 to 60.')).toBeOnTheScreen();
  });

  test('an invalid form shows the error beside its field and sends nothing', async () => {
    const { server } = await fillNewCampaign();
    await enterText('Commission', '120');

    await pressButton('Publish');

    expect(await screen.findByText('Enter 100 or less.')).toBeOnTheScreen();
    expect(server.countRequests('POST /campaigns')).toBe(0);
  });

  test('a refusal by the server is shown beside the field that it names', async () => {
    const { server } = await fillNewCampaign();
    server.failRoute('POST /campaigns', {
      status: 422,
      fields: { destinationUrl: 'Not a web address.' },
    });

    await pressButton('Publish');

    expect(await screen.findByHintText('Not a web address.')).toHaveAccessibleName('Destination');
  });

  test('a failed publish keeps the campaign as a draft and says so', async () => {
    const { server } = await fillNewCampaign();
    server.failRoute('POST /campaigns/{id}/publish');

    await pressButton('Publish');

    expect(await screen.findByText('Saved, but not published')).toBeOnTheScreen();
    expect(server.state.campaigns).toMatchObject([{ title: 'Spring sale', status: 'draft' }]);
  });

  test('a retry after a failed publish updates the draft instead of creating another', async () => {
    const { server } = await fillNewCampaign();
    const restoreRoute = server.failRoute('POST /campaigns/{id}/publish');
    await pressButton('Publish');
    await screen.findByText('Saved, but not published');
    restoreRoute();

    await enterText('Title', 'Summer sale');
    await publishAndWait();

    expect(server.state.campaigns).toMatchObject([{ title: 'Summer sale', status: 'active' }]);
  });

  test('a retry after a lost response stores the edits in one campaign', async () => {
    const { server, owner } = await fillNewCampaign();
    const restoreRoute = server.overrideRoute('POST /campaigns', async (request) => {
      await owner.api.post('/campaigns', { body: await request.json() });
      throw new TypeError('fetch failed');
    });
    await pressButton('Publish');
    await screen.findByText(/We can’t reach Vouchmint/);
    restoreRoute();

    await enterText('Title', 'Summer sale');
    await publishAndWait();

    expect(server.state.campaigns).toMatchObject([{ title: 'Summer sale', status: 'active' }]);
  });

  test('the first publish asks for the push permission', async () => {
    const { services } = await fillNewCampaign();

    await publishAndWait();

    await waitFor(() => expect(services.push.permission).toBe('granted'));
  });

  test('leaving a changed form asks, and Keep editing keeps the input', async () => {
    await fillNewCampaign();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Spring sale');
  });
});

describe('a published campaign', () => {
  async function openPublishedCampaign() {
    const server = createTestServer();
    const { owner, campaign } = await server.scenario.createReferral();
    const app = await renderApp({ server, user: owner, route: `/editor/${campaign.id}` });
    return { ...app, owner, campaign };
  }

  test('the commission type and the currency are locked, each with the reason', async () => {
    await openPublishedCampaign();

    expect(await screen.findByRole('radio', { name: 'Fixed' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Currency/ })).toBeNull();
    expect(screen.getAllByText(/can’t change after publishing/i)).toHaveLength(2);
  });

  test('Save changes returns to a list that shows the new commission', async () => {
    await openPublishedCampaign();
    await enterText('Commission', '15');

    await pressButton('Save changes');

    expect(await screen.findByRole('button', { name: /15%/ })).toHaveTextContent(/Active/);
  });

  test('a value that is changed back after a lost response is saved', async () => {
    const { server, owner, campaign } = await openPublishedCampaign();
    const restoreRoute = server.overrideRoute('PATCH /campaigns/{id}', async (request) => {
      const path = { id: campaign.id };
      await owner.api.patch('/campaigns/{id}', { path, body: await request.json() });
      throw new TypeError('fetch failed');
    });
    await enterText('Commission', '15');
    await pressButton('Save changes');
    await screen.findByText(/We can’t reach Vouchmint/);
    restoreRoute();

    await enterText('Commission', '12');
    await pressButton('Save changes');

    await waitFor(() => expect(server.state.campaigns).toMatchObject([{ commissionValue: '12' }]));
  });

  test('Pause asks, and then offers Publish', async () => {
    const { server } = await openPublishedCampaign();

    await pressButton(/Stop new conversions/);
    await pressButton('Pause');

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
    expect(server.state.campaigns).toMatchObject([{ status: 'paused' }]);
  });

  test('Archive asks, and then closes the form', async () => {
    await openPublishedCampaign();

    await pressButton(/End it for good/);
    await pressButton('Archive');

    expect(await screen.findByText('This campaign is archived')).toBeOnTheScreen();
  });
});
