import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '@/shared/components/VirtualList';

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
