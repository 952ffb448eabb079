import { screen } from '@testing-library/react-native';
import { openTab } from '../actions/userActions';
import { renderApp } from '../renderApp';

test.each(['Home', 'Calendar', 'Salary', 'Reports', 'Settings'])(
  'selects the %s tab',
  async (name) => {
    await renderApp({ records: {} });

    await openTab(name);

    expect(screen.getByRole('tab', { name })).toBeSelected();
  },
);
