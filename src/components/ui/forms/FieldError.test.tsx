import { render } from '@testing-library/react-native';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { AccessibilityInfo } from 'react-native';
import { FieldError } from './FieldError';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const CONFIG = { devInfo: { stylingPrinciples: false } };

function renderMessages(...messages) {
  announce.mockClear();
  const { rerender } = render(<FieldError message={undefined} />, {
    wrapper: (props) => <HeroUINativeProviderRaw config={CONFIG} {...props} />,
  });
  for (const message of messages) rerender(<FieldError message={message} />);
}

test('announces an error once while it stays', () => {
  renderMessages('Enter a name', 'Enter a name');
  expect(announce.mock.calls).toEqual([['Enter a name']]);
});

test('announces an error again when it returns', () => {
  renderMessages('Enter a name', undefined, 'Enter a name');
  expect(announce.mock.calls).toEqual([['Enter a name'], ['Enter a name']]);
});
