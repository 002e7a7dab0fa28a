import { createOwnedReferral } from '@test/app';

import { buildSnippet, type GuideName } from './snippets';

async function createCommandRunner() {
  const fixture = await createOwnedReferral('dashboard', { acceptsLinkCodes: true });
  const setup = await fixture.owner.api.get('/campaigns/{id}/setup', {
    path: { id: fixture.campaign.id },
  });
  const clickId = await fixture.scenario.createClick(fixture.link);

  /** Sends the request that curl would, with the guide's placeholders replaced. */
  return (guide: GuideName) => {
    const command = buildSnippet(guide, setup, 'USD')
      .replace('RCLID', clickId)
      .replace('LINK_CODE', fixture.link.code);
    const [url, ...fields] = command.replace('curl ', '').split(' \\\n  -d ');
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    return fixture.server.fetch(
      new Request(url, { method: 'POST', headers, body: fields.join('&') }),
    );
  };
}

test.each([
  ['test', 200],
  ['sale', 201],
  ['linkCode', 201],
] as const)('the %s command gets status %d', async (guide, expectedStatus) => {
  const runCommand = await createCommandRunner();

  expect((await runCommand(guide)).status).toBe(expectedStatus);
});

test('the refund command rejects the order that the sale command reported', async () => {
  const runCommand = await createCommandRunner();
  await runCommand('sale');

  const response = await runCommand('refund');

  expect(await response.json()).toMatchObject({ status: 'rejected' });
});
