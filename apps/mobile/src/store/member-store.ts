import { profileSchema, stampAfter, type Profile } from '@meercart/shared';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import {
  localRecordSchema,
  released,
  removalOf,
  screenedProfile,
  withChanges,
  type LocalRecord,
  type LocalRecords,
  type RecordChanges,
} from '../lib/member-records';
import { useAccountStore } from './account-store';
import { storedCollection } from './storage/stored-records';

interface MemberState {
  /** Whom this phone screens for, with any allergy that is held for the shopper's answer. */
  members: Profile[];
  records: LocalRecords;
  /** Goes up with each edit made on this phone, and not with what a sync brings. */
  editCount: number;
}

const storedMembers = storedCollection('member', localRecordSchema);

export const useMemberStore = create<MemberState>(() => ({
  members: [],
  records: new Map(),
  editCount: 0,
}));

/** Begins with the time, so that members sort in the order they were added, on every phone. */
export function newMemberId(): string {
  return `${Date.now().toString(36)}-${randomUUID()}`;
}

function showRecords(records: LocalRecords): void {
  const members = [...records.values()]
    .flatMap((record) => screenedProfile(record) ?? [])
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  useMemberStore.setState({ members, records });
}

export async function loadMembers(): Promise<void> {
  showRecords(await storedMembers.readMany(await storedMembers.ids()));
}

/** Says whether the phone took every change. */
export async function changeRecords(changes: RecordChanges): Promise<boolean> {
  if (changes.size === 0) return true;
  showRecords(withChanges(useMemberStore.getState().records, changes));
  const writes = [...changes].map(([id, record]) =>
    record ? storedMembers.write(id, record) : storedMembers.remove(id),
  );
  return (await Promise.all(writes)).every(Boolean);
}

async function editRecord(id: string, record: LocalRecord | null) {
  const written = changeRecords(new Map([[id, record]]));
  useMemberStore.setState(({ editCount }) => ({ editCount: editCount + 1 }));
  await written;
}

/** Also settles a held allergy, which the edit either has or leaves out. */
export async function saveMember(
  edit: Omit<Profile, 'updatedAt'>,
): Promise<void> {
  const replaced = useMemberStore.getState().records.get(edit.id);
  const updatedAt = stampAfter(replaced, Date.now());
  await editRecord(edit.id, profileSchema.parse({ ...edit, updatedAt }));
}

export async function removeMember(id: string): Promise<void> {
  const { records } = useMemberStore.getState();
  const { link } = useAccountStore.getState();
  await editRecord(
    id,
    link && removalOf(id, records, link.syncedIds, Date.now()),
  );
}

/** A new edit, which brings the allergy back on every phone. */
export async function keepHeldAllergies(id: string): Promise<void> {
  const member = useMemberStore.getState().members.find((m) => m.id === id);
  if (member) await saveMember(member);
}

export async function dropHeldAllergies(id: string): Promise<void> {
  const record = useMemberStore.getState().records.get(id);
  if (record?.held) await changeRecords(new Map([[id, released(record)]]));
}
