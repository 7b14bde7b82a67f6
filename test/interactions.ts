import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { advanceTime } from './launch';

/** An open sheet covers the screen, so only its own controls can be used. */
function getTopLayer() {
  const openSheet = screen.UNSAFE_queryAllByType(Modal).find(modal => modal.props.visible);
  return openSheet ? within(openSheet) : screen;
}

/** Presses the control and settles the requests and renders that follow. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(getTopLayer().getByRole(role, { name }));
  await advanceTime();
}

/** `textsByLabel` maps the label of each field to the text that is typed into it. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getTopLayer().getByLabelText(label), text);
    await advanceTime();
  }
}

export async function pickDate(label, date) {
  await pressControl(label);
  await fillFields({ 'Date picker': date });
}
