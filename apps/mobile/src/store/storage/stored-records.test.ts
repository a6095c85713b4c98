import { beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { disk, wipeDisk } from '../../test/memory-storage';
import {
  damagedSubjects,
  dismissDamagedRecords,
  loadDamagedRecords,
  useDamagedRecords,
} from './damaged-records';
import {
  eraseStorageExcept,
  saveChanges,
  useWriteFailure,
} from './device-storage';
import { storedCollection, storedValue } from './stored-records';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../test/memory-storage'),
);

const members = storedCollection('member', z.object({ name: z.string() }));
const reported = () => damagedSubjects(useDamagedRecords.getState().keys);

beforeEach(async () => {
  wipeDisk();
  await eraseStorageExcept();
  await loadDamagedRecords();
});

describe('a damaged record', () => {
  test.each([
    ['cut off', '{"version":1,"data":{"na'],
    ['empty', ''],
    ['of the wrong shape', '{"version":1,"data":{"name":7}}'],
    ['from a later format', '{"version":2,"data":{"name":"Sam"}}'],
  ])(
    'that is %s is set aside whole, and takes no other with it',
    async (_, text) => {
      await members.write('maya', { name: 'Maya' });
      disk.texts.set('meercart:member:sam', text);

      const found = await members.readMany(await members.ids());

      expect([...found]).toEqual([['maya', { name: 'Maya' }]]);
      expect(disk.texts.get('meercart:damaged:member:sam')).toBe(text);
      expect(reported()).toEqual(['member']);
    },
  );

  test('is reported after every restart until dismissed, and is kept even then', async () => {
    disk.texts.set('meercart:member:sam', '{');
    await members.read('sam');
    await loadDamagedRecords();
    expect(reported()).toEqual(['member']);

    await dismissDamagedRecords();
    await loadDamagedRecords();

    expect(reported()).toEqual([]);
    expect([...disk.texts]).toEqual([['meercart:dismissed:member:sam', '{']]);
  });

  test('does not take with it a record that replaces it meanwhile', async () => {
    disk.texts.set('meercart:member:sam', '{');
    const reading = members.read('sam');
    await new Promise((reported) => useDamagedRecords.subscribe(reported));
    await Promise.all([members.write('sam', { name: 'Sam' }), reading]);
    expect(await members.read('sam')).toEqual({ name: 'Sam' });
  });

  test('stays where it is when there is no room to move it', async () => {
    disk.texts.set('meercart:member:sam', '{');
    disk.refuses = (key) => key.includes('damaged');
    await members.read('sam');
    expect(disk.texts.get('meercart:member:sam')).toBe('{');
    expect(reported()).toEqual(['member']);
  });
});

describe('a failed write', () => {
  test('is shown, still reads back, and holds later writes until a retry', async () => {
    disk.refuses = (key) => key.endsWith('maya');
    expect(await members.write('maya', { name: 'Maya' })).toBe(false);
    expect(await members.write('sam', { name: 'Sam' })).toBe(false);

    expect(useWriteFailure.getState().hasFailed).toBe(true);
    expect(disk.texts.size).toBe(0);
    expect(await members.ids()).toEqual(['maya', 'sam']);
    expect(await members.read('maya')).toEqual({ name: 'Maya' });

    disk.refuses = () => false;
    await saveChanges();

    expect(useWriteFailure.getState().hasFailed).toBe(false);
    expect([...disk.texts.keys()]).toEqual([
      'meercart:member:maya',
      'meercart:member:sam',
    ]);
  });

  test('does not come back after erasing', async () => {
    await storedValue('entitlement', z.boolean()).write(true);
    await members.write('sam', { name: 'Sam' });
    disk.refuses = (key) => key.endsWith('maya');
    await members.write('maya', { name: 'Maya' });

    await eraseStorageExcept('entitlement');

    expect(await members.ids()).toEqual([]);
    expect([...disk.texts.keys()]).toEqual(['meercart:entitlement:current']);
    expect(useWriteFailure.getState().hasFailed).toBe(false);
  });
});
