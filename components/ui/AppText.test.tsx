import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

test('text starts with a right-to-left mark on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderComponent(<AppText>INV-7 · 150</AppText>);
  expect(screen.getByText('\u200fINV-7 · 150')).toBeOnTheScreen();
});

test('text that shrinks to fit has no fixed line height on iOS', async () => {
  await renderComponent(<AppText adjustsFontSizeToFit>150</AppText>);
  expect(StyleSheet.flatten(screen.getByText('150').props.style).lineHeight).toBeUndefined();
});
