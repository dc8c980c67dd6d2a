import { expect, test } from './support/fixtures';

const POLICY_MESSAGE = "This creator isn't accepting proposals from you";

function setProposalPolicy(user, proposalPolicy) {
  return user.api.PATCH('/me/settings', { body: { proposalPolicy } });
}

/** Fills the composer that the Profile view on `page` opens, and returns the composer. */
async function writeProposal(page) {
  await page.getByRole('button', { name: 'Send proposal' }).click();
  const composer = page.getByRole('dialog', { name: 'New proposal' });
  await composer.getByLabel('Title').fill('Spring campaign');
  await composer.getByLabel('Message').fill('Three days in April.');
  return composer;
}

test.describe('acceptance check 8: under the Contacts policy, a user who is not a contact', () => {
  test('reads the policy message instead of Send proposal', async ({ createUser, openApp }) => {
    const recipient = await createUser();
    await setProposalPolicy(recipient, 'contacts');

    const page = await openApp(await createUser(), `/p/${recipient.shortId}`);

    await expect(page.getByText(POLICY_MESSAGE)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Send proposal' })).toBeHidden();
  });

  test('is refused by the server and keeps the draft', async ({ createUser, openApp }) => {
    const recipient = await createUser();
    await setProposalPolicy(recipient, 'everyone');
    const page = await openApp(await createUser(), `/p/${recipient.shortId}`);
    const composer = await writeProposal(page);
    await setProposalPolicy(recipient, 'contacts');

    await composer.getByRole('button', { name: 'Send proposal' }).click();

    await expect(composer.getByRole('alert')).toHaveText(POLICY_MESSAGE);
    await expect(composer.getByLabel('Message')).toHaveValue('Three days in April.');
    expect((await recipient.api.GET('/proposals')).items).toEqual([]);
  });
});

test('a proposal reaches the inbox and its badge without a refresh', async ({
  createUser,
  openApp,
}) => {
  const recipient = await createUser();
  await setProposalPolicy(recipient, 'everyone');
  const recipientPage = await openApp(recipient, '/workspace');
  await recipientPage.getByText('No proposals yet').waitFor();
  const senderPage = await openApp(await createUser(), `/p/${recipient.shortId}`);

  const composer = await writeProposal(senderPage);
  await composer.getByRole('button', { name: 'Send proposal' }).click();

  await expect(recipientPage.getByRole('button', { name: 'Spring campaign' })).toBeVisible();
  await expect(recipientPage.getByRole('tab', { name: 'Proposals' })).toContainText('1');
});

test("an acceptance reaches the sender and leads to the recipient's profile", async ({
  createUser,
  openApp,
}) => {
  const [recipient, sender] = await Promise.all([
    createUser({ bio: 'Based in Porto.' }),
    createUser(),
  ]);
  await setProposalPolicy(recipient, 'everyone');
  const proposal = await sender.api.POST('/proposals', {
    body: { recipientShortId: recipient.shortId, title: 'Spring campaign', body: 'Three days.' },
  });
  const senderPage = await openApp(sender, `/proposals/${proposal.id}`);
  await senderPage.getByText('Pending').waitFor();
  const recipientPage = await openApp(recipient, `/proposals/${proposal.id}`);

  await recipientPage.getByRole('button', { name: 'Accept' }).click();
  await senderPage.getByRole('button', { name: 'See profile and links' }).click();

  await expect(senderPage.getByText('Based in Porto.')).toBeVisible();
});
