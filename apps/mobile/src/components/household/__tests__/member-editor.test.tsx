import { act, fireEvent, screen } from 'expo-router/testing-library';
import { blankMember } from '../../../lib/member-draft';
import { saveMember, useMemberStore } from '../../../store/member-store';
import { renderApp } from '../../../test/render-app';

const SAM = {
  ...blankMember('sam', 'moderate'),
  name: 'Sam',
  allergens: ['egg'],
};

const press = (label) =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));
const sesameArrives = () =>
  act(() => saveMember({ ...SAM, allergens: ['egg', 'sesame'] }));
const stored = () => useMemberStore.getState().members;

beforeEach(async () => {
  await saveMember(SAM);
  renderApp('/household');
  await screen.findByLabelText('Edit Sam');
  await press('Edit Sam');
});

describe('an allergy that a sync brings while the editor is open', () => {
  it('is kept beside an edit to something else, which is still guarded', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'Samir');
    await sesameArrives();
    await press('Back');
    await press('Keep editing');
    await press('Save');
    expect(stored()).toMatchObject([
      { name: 'Samir', allergens: ['egg', 'sesame'] },
    ]);
  });

  it('is kept beside an edit to the allergies themselves', async () => {
    await press('Egg');
    await press('Peanut');
    await sesameArrives();
    expect(screen.getByLabelText('Sesame')).toBeChecked();
    await press('Save');
    expect(stored()).toMatchObject([{ allergens: ['peanut', 'sesame'] }]);
  });
});
