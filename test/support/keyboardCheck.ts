import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Screen } from '@/components/Screen';

/** No test has a keyboard, so each one checks that its fields would be kept clear of one. */
export function checkFieldsFollowKeyboard() {
  for (const field of screen.UNSAFE_queryAllByType(TextInput)) {
    let frame = field.parent;
    while (frame && frame.type !== Screen && frame.type !== Dialog) frame = frame.parent;
    if (frame && !frame.props.hasFields) {
      throw new Error(`“${frame.props.title}” holds a text field, and needs hasFields.`);
    }
  }
}
