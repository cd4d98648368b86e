import { render, screen } from '@testing-library/react-native';
import { UserText } from './UserText';

test.each([
  ['3 bags (large)!', 'ltr'],
  ['(بجوار Total)', 'rtl'],
  ['6:50', 'rtl'],
])('in the Arabic app, "%s" runs %s', (text, writingDirection) => {
  render(<UserText>{text}</UserText>);
  expect(screen.getByText(text)).toHaveStyle({ writingDirection });
});
