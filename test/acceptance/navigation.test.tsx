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

test.each(['Calendar', 'Salary', 'Reports', 'Settings'])(
  'shows the %s screen in its tab',
  async (name) => {
    await renderApp({ records: {} });

    await openTab(name);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  },
);
