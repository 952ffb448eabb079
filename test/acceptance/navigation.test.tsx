import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { openTab } from '../userActions';

test.each(['Home', 'Calendar', 'Salary', 'Reports', 'Settings'])(
  'selects the %s tab',
  async (name) => {
    await renderApp({ records: {} });

    await openTab(name);

    expect(screen.getByRole('tab', { name })).toBeSelected();
  },
);
