import {
  alertCodesOf,
  isProfile,
  MAX_REMOVALS,
  mergeIntoAccount,
  stampAfter,
  syncRequestSchema,
} from '@meercart/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { household, profile, START } from '@meercart/shared/testing';
import {
  localRecordSchema,
  released,
  removalOf,
  screenedProfile,
  settleSync,
  syncRequestFor,
  withChanges,
} from './member-records';

const [MINUTE, YEAR] = [60_000, 365 * 86_400_000];
const IDS = ['maya', 'sam'];
const timeOf = (record) => Date.parse(record.updatedAt);
const byId = (records) => new Map(records.map((record) => [record.id, record]));

class Server {
  now = START;
  account = { profiles: [], removals: [], forgottenUntil: null };

  get records() {
    return byId([...this.account.profiles, ...this.account.removals]);
  }

  sync(body) {
    const request = syncRequestSchema.parse(body);
    const before = this.records;
    const { account, updates } = mergeIntoAccount(
      this.account,
      request,
      this.now,
    );
    this.account = account;

    for (const sent of [...request.profiles, ...request.removals]) {
      const [was, is] = [before.get(sent.id), this.records.get(sent.id)];
      const lead = was ? timeOf(sent) - timeOf(was) : 1;
      if (lead > 0) expect(is).toEqual({ ...sent, updatedAt: is.updatedAt });
      if (lead < 0) expect(is).toEqual(was);
      if (was) expect(timeOf(is)).toBeGreaterThanOrEqual(timeOf(was));
    }
    return updates;
  }
}

class Phone {
  records = new Map();
  syncedIds = [];
  flight = null;

  constructor(server, skew) {
    this.server = server;
    this.now = () => server.now + skew;
  }

  change(changes) {
    const stored = JSON.stringify([
      ...withChanges(this.records, changes).values(),
    ]);
    this.records = byId(localRecordSchema.array().parse(JSON.parse(stored)));
  }

  member(id) {
    return this.records.has(id)
      ? screenedProfile(this.records.get(id))
      : undefined;
  }

  alerts() {
    return IDS.flatMap((id) => this.member(id) ?? []).flatMap((member) =>
      alertCodesOf(member).map((code) => `${member.id}: ${code}`),
    );
  }

  edit(id, fields) {
    const updatedAt = stampAfter(this.records.get(id), this.now());
    this.change([
      [id, { ...(this.member(id) ?? profile({ id })), ...fields, updatedAt }],
    ]);
  }

  remove(id) {
    if (!this.member(id)) return;
    this.change([
      [id, removalOf(id, this.records, this.syncedIds, this.now())],
    ]);
  }

  dropHeld(id) {
    const record = this.records.get(id);
    if (record?.held) this.change([[id, released(record)]]);
  }

  /** Sending again before `receive` loses the earlier reply. */
  send() {
    const updates = this.server.sync(
      syncRequestFor(this.records, this.syncedIds),
    );
    this.flight = { sent: this.records, updates };
  }

  receive() {
    if (!this.flight) return;
    const { sent, updates } = this.flight;
    const [before, alerts] = [this.records, this.alerts()];
    const { changes, syncedIds } = settleSync(
      sent,
      before,
      updates,
      this.now(),
    );
    this.change(changes);
    Object.assign(this, { syncedIds, flight: null });

    expect(this.alerts(), 'allergies').toEqual(expect.arrayContaining(alerts));
    for (const { updatedAt, ...edit } of before.values()) {
      if (updatedAt === sent.get(edit.id)?.updatedAt) continue;
      expect(this.records.get(edit.id), 'an edit in flight').toMatchObject(
        edit,
      );
    }
  }

  sync() {
    this.send();
    this.receive();
  }
}

const skew = fc.constantFrom(
  0,
  2 * MINUTE,
  -2 * MINUTE,
  90 * MINUTE,
  -YEAR,
  50 * YEAR,
);
const step = fc.record({
  phone: fc.nat(2),
  action: fc.constantFrom(
    'edit',
    'edit',
    'remove',
    'dropHeld',
    'send',
    'receive',
    'sync',
    'sync',
  ),
  id: fc.constantFrom(...IDS),
  fields: fc.oneof(
    fc.record({ name: fc.constantFrom('Ana', 'Ben', 'Cy') }),
    fc.record({ allergens: fc.subarray(['peanut', 'sesame', 'egg']) }),
    fc.record({ glutenCeliac: fc.boolean() }),
  ),
  pause: fc.constantFrom(0, 1, MINUTE, 10 * MINUTE),
});

test('three phones with skewed clocks converge, losing no newer record and no allergy', () => {
  const history = fc.array(step, { maxLength: 60, size: 'max' });
  const converges = fc.property(
    fc.tuple(skew, skew, skew),
    history,
    (skews, steps) => {
      const server = new Server();
      const phones = skews.map((offset) => new Phone(server, offset));
      for (const { phone, action, id, fields, pause } of steps) {
        server.now += pause;
        phones[phone][action](id, fields);
      }

      for (const phone of [...phones, ...phones]) phone.sync();
      for (const phone of phones) {
        for (const id of IDS) phone.dropHeld(id);
        expect(phone.records).toEqual(
          byId([...server.records.values()].filter(isProfile)),
        );
      }
    },
  );
  fc.assert(converges, { seed: 20270109, numRuns: 1000 });
});

test('removals that wait for a sync always fit one request, the account’s members among them', () => {
  const phone = new Phone(new Server(), 0);
  const synced = household(50).map(({ id }) => id);
  for (const id of synced) phone.edit(id);
  phone.sync();

  for (let at = 0; at < MAX_REMOVALS + 1; at += 1) {
    phone.edit(`guest-${at}`);
    phone.remove(`guest-${at}`);
  }
  for (const id of synced) phone.remove(id);
  phone.sync();

  expect(phone.server.account.profiles).toEqual([]);
  expect(phone.records.size).toBe(0);
});

test('a stored profile that has lost its fields is damaged, and not a removal', () => {
  const { id, updatedAt } = profile();
  expect(localRecordSchema.safeParse({ id, updatedAt }).success).toBe(false);
});
