import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { AppTextInput } from './AppTextInput';
import { Sheet } from './Sheet';

function DigitSheet() {
  const [text, setText] = useState('1');
  return (
    <Sheet title="title" onClose={() => {}}>
      <AppTextInput testID="input" value={text} onChangeText={(next) => setText(next.replace(/\D/g, ''))} />
    </Sheet>
  );
}

afterEach(() => jest.restoreAllMocks());

test('an input in a sheet has the typed text in the keystroke’s own commit', async () => {
  await renderComponent(<DigitSheet />);
  const renderedValues = [];
  const renderInput = TextInput.prototype.render;
  jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    renderedValues.push(this.props.value);
    return renderInput.call(this);
  });
  const input = screen.UNSAFE_getByType(TextInput);
  act(() => {
    // React Native's TextInput sets its own state in the same event, and then compares `value`.
    input.props.onChangeText('12');
    input.instance.forceUpdate();
  });
  expect(new Set(renderedValues)).toEqual(new Set(['12']));
});

test('text that the owner rejects does not stay in the input', async () => {
  await renderComponent(<DigitSheet />);
  fireEvent.changeText(screen.getByTestId('input'), '1x');
  expect(screen.getByTestId('input')).toHaveDisplayValue('1');
});
