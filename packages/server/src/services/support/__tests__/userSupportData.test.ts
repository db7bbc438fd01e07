import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import {
  buildTicketRequest,
  PDF_BYTES,
} from '../../../__tests__/support/ticketFixtures';
import { eraseUserSupportData, listUserSupportData } from '../userSupportData';

const server = await startSuiteServer();
const { db } = server.context;

async function createUserWithSupportData() {
  const user = await server.createSubscriber();
  const ticket = await user.api
    .post('/tickets')
    .field(buildTicketRequest())
    .attach('attachment', PDF_BYTES, 'a.pdf');
  const suggestion = await user.api
    .post('/suggestions')
    .send({ id: randomUUID(), text: 'Un widget' });
  return {
    ...user,
    supportData: { tickets: [ticket.body], suggestions: [suggestion.body] },
  };
}

const otherUser = await createUserWithSupportData();

test("the list holds one user's tickets and suggestions", async () => {
  const user = await createUserWithSupportData();
  expect(await listUserSupportData(db, user.id)).toEqual(user.supportData);
});

test("erasure deletes one user's data only", async () => {
  const user = await createUserWithSupportData();
  await eraseUserSupportData(db, user.id);
  expect(await listUserSupportData(db, user.id)).toEqual({
    tickets: [],
    suggestions: [],
  });
  expect(await listUserSupportData(db, otherUser.id)).toEqual(
    otherUser.supportData
  );
});

test("erasure deletes visitor tickets that give the account's email", async () => {
  const { id, email } = await server.createSubscriber();
  await server.api
    .post('/tickets')
    .send(buildTicketRequest({ email }))
    .expect(200);
  await eraseUserSupportData(db, id);
  expect(
    await db
      .selectFrom('tickets')
      .select('id')
      .where('email', '=', email)
      .execute()
  ).toEqual([]);
});
