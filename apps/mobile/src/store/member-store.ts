import { profileSchema, type Profile } from '@meercart/shared';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { storedCollection } from './storage/stored-records';

const storedMembers = storedCollection('member', profileSchema);

export const useMemberStore = create<{ members: Profile[] }>(() => ({
  members: [],
}));

/** Begins with the time, so that members sort in the order they were added, on every phone. */
export function newMemberId(): string {
  return `${Date.now().toString(36)}-${randomUUID()}`;
}

function showMembers(members: Profile[]): void {
  members.sort((a, b) => (a.id < b.id ? -1 : 1));
  useMemberStore.setState({ members });
}

function membersExcept(id: string): Profile[] {
  return useMemberStore.getState().members.filter((member) => member.id !== id);
}

export async function loadMembers(): Promise<void> {
  const stored = await storedMembers.readMany(await storedMembers.ids());
  showMembers([...stored.values()]);
}

export async function saveMember(
  edit: Omit<Profile, 'updatedAt'>,
): Promise<void> {
  const member = { ...edit, updatedAt: new Date().toISOString() };
  showMembers([...membersExcept(member.id), member]);
  await storedMembers.write(member.id, member);
}

export async function removeMember(id: string): Promise<void> {
  showMembers(membersExcept(id));
  await storedMembers.remove(id);
}
