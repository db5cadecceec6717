import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const FIELD = { top: 300, height: 70 };

function resizeViewport(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

async function focusField(spaceBelow) {
  View.prototype.measureLayout.mockImplementation((_parent, onMeasure) =>
    onMeasure(0, FIELD.top, 320, FIELD.height),
  );
  ScrollView.prototype.scrollTo.mockClear();
  await renderComponent(
    <FormScrollView>
      <TextField testID="input" value="" spaceBelow={spaceBelow} />
    </FormScrollView>,
  );
  resizeViewport(700);
  fireEvent(screen.getByTestId('input'), 'focus');
}

test('a visible field causes no scrolling', async () => {
  await focusField();
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('the keyboard moves the focused field into view', async () => {
  await focusField();
  resizeViewport(200);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 178 });
});

test('room for suggestions never pushes the field out at the top', async () => {
  await focusField(200);
  resizeViewport(200);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: FIELD.top });
});

test('a field that lost the focus is not followed', async () => {
  await focusField();
  fireEvent(screen.getByTestId('input'), 'blur');
  resizeViewport(200);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
