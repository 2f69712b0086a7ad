import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFormatters, FormattersContext } from '@/lib/format/useFormatters';
import { BarChart } from '@/shared/charts/BarChart';
import { LineChart } from '@/shared/charts/LineChart';

import { buildTimestamp } from '../../support/app/liveRecords';

const CHART_WIDTH = 400;
const RANGE = { from: buildTimestamp('13:00'), to: buildTimestamp('15:00') };

async function renderChart(chart, locale = 'en-GB') {
  render(
    <GestureHandlerRootView>
      <FormattersContext value={createFormatters(locale, 'en')}>{chart}</FormattersContext>
    </GestureHandlerRootView>,
  );
  const layout = { width: CHART_WIDTH, height: 200 };
  await act(async () => fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout } }));
}

function buildLineChart(hourlyValues, props = {}) {
  const points = hourlyValues.map((value, index) => ({
    ts: buildTimestamp(`${13 + index}:00`),
    value,
  }));
  return (
    <LineChart
      title="Today"
      unit="kW"
      {...RANGE}
      series={[{ label: 'Power', points }]}
      {...props}
    />
  );
}

function tapChart(x) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}

function getAxisLabel(text) {
  return screen.getByText(text, { includeHiddenElements: true });
}

describe('LineChart', () => {
  it('describes its extremes, latest value and gaps for screen readers', async () => {
    await renderChart(buildLineChart([42.5, null, 7]));
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Today, from 7 Jan 13:00 to 7 Jan 15:00. Power: lowest 7 kW (7 Jan 15:00), highest 42.5 kW (7 Jan 13:00), latest 7 kW (7 Jan 15:00). 1 gap in the readings.',
    );
  });

  it.each([
    ['de-DE', '1.000'],
    ['en-US', '2:00 PM'],
  ])('labels its axes for %s with %s', async (locale, expectedLabel) => {
    await renderChart(buildLineChart([400, 1400]), locale);
    expect(getAxisLabel(expectedLabel)).toBeOnTheScreen();
  });

  it('labels an on/off axis with words', async () => {
    await renderChart(buildLineChart([0, 0], { scale: 'onOff' }));
    expect(getAxisLabel('On')).toBeOnTheScreen();
  });

  it('extends its axis to a threshold above all values', async () => {
    await renderChart(buildLineChart([400, 500], { threshold: 3000 }));
    expect(getAxisLabel('3,000')).toBeOnTheScreen();
  });

  it('shows the nearest value on a tap', async () => {
    await renderChart(buildLineChart([42.5, null, 7]));
    await tapChart(CHART_WIDTH - 40);
    expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/7 Jan 15:00.*7 kW/);
  });

  it('shows no value on a tap in a gap', async () => {
    await renderChart(buildLineChart([42.5, null, 7]));
    await tapChart(CHART_WIDTH / 2);
    expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/No data/);
  });

  it('shows a message when it has no values', async () => {
    await renderChart(buildLineChart([null, null]));
    expect(screen.getByText('There are no readings for this period.')).toBeOnTheScreen();
  });
});

describe('BarChart', () => {
  const chart = (
    <BarChart
      title="Energy"
      unit="kWh"
      series={[{ label: 'Used' }, { label: 'Exported' }]}
      bars={[
        { label: 'Jan', values: [0, -3] },
        { label: 'Feb', values: [null, null] },
      ]}
    />
  );

  it('tells zero from missing data for screen readers', async () => {
    await renderChart(chart);
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Energy. Jan: Used 0 kWh, Exported −3 kWh. Feb: No data.',
    );
  });

  it('names several series in a legend', async () => {
    await renderChart(chart);
    expect(screen.getByText('Exported')).toBeOnTheScreen();
  });
});
