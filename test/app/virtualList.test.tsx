import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '@/shared/components/VirtualList';

// The real FlashList, with the fixed measurements that its own Jest setup gives it.
jest.unmock('@shopify/flash-list');
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
jest.useFakeTimers();

function NameList({ names }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a layout event of a row that was removed', () => {
  render(<NameList names={['Fan', 'Heater', 'Pump']} />);
  const handleLayout = findLayoutHandler(screen.getByText('Pump'));
  screen.rerender(<NameList names={['Fan']} />);
  const event = { nativeEvent: { layout: { width: 300, height: 60 } } };
  expect(() => handleLayout(event)).not.toThrow();
});
