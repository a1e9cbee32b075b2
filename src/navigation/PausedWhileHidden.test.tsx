import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { createSession, refreshView } from '@/stores/session/session';
import { SessionContext } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { createFakeAdapters } from '../../dev/createFakeAdapters';
import { FakeClock } from '../../dev/FakeClock';
import { pauseWhileHidden } from './PausedWhileHidden';

const Tab = createBottomTabNavigator();
const query = jest.fn();

function QueryScreen() {
  useJournalQuery(query);
  return null;
}

function renderTabs() {
  const session = createSession(createFakeAdapters(new FakeClock(0)))!;
  const navigation = createNavigationContainerRef<{ Query: undefined; Empty: undefined }>();
  render(
    <SessionContext value={session}>
      <NavigationContainer ref={navigation}>
        <Tab.Navigator screenLayout={pauseWhileHidden} tabBar={() => null}>
          <Tab.Screen name="Query" component={QueryScreen} />
          <Tab.Screen name="Empty">{() => null}</Tab.Screen>
        </Tab.Navigator>
      </NavigationContainer>
    </SessionContext>,
  );
  query.mockClear();
  return {
    changeJournal: () => act(() => refreshView(session)),
    showTab: (name) => act(() => navigation.navigate(name)),
  };
}

test('runs the query of the shown screen after a change', () => {
  renderTabs().changeJournal();
  expect(query).toHaveBeenCalledTimes(1);
});

test('runs no query of a hidden screen', () => {
  const { showTab, changeJournal } = renderTabs();
  showTab('Empty');
  changeJournal();
  expect(query).not.toHaveBeenCalled();
});

test('runs the query once when its screen is shown after several changes', () => {
  const { showTab, changeJournal } = renderTabs();
  showTab('Empty');
  changeJournal();
  changeJournal();
  showTab('Query');
  expect(query).toHaveBeenCalledTimes(1);
});
