import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './switch-row.component';

test('a row is one named switch, and a tap on its label works it', () => {
  const toggle = jest.fn();
  render(<SwitchRow label="Trip offers" on={false} toggle={toggle} />);
  expect(screen.getByRole('switch', { name: 'Trip offers' })).not.toBeChecked();
  fireEvent.press(screen.getByText('Trip offers'));
  expect(toggle).toHaveBeenCalledTimes(1);

  screen.rerender(<SwitchRow label="Trip offers" on toggle={toggle} />);
  expect(screen.getByRole('switch')).toBeChecked();
});
