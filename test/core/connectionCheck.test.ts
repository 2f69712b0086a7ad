import { deviceInputSchema } from '@watthall/core/devices/schemas';
import { newExternalInputSchema } from '@watthall/core/inputs/schemas';
import { newSensorSchema } from '@watthall/core/sensors/schemas';
import { expect, test } from 'vitest';

const SCHEMAS_BY_TYPE = { sensor: newSensorSchema, input: newExternalInputSchema };

/** Each register is written as `metric:table`. */
function listProblemCodes(type, registers) {
  const profile = registers.map((register, address) => {
    const [metric, table] = register.split(':');
    return { metric, table, address };
  });
  const { error } = (SCHEMAS_BY_TYPE[type] ?? deviceInputSchema).safeParse({
    type,
    name: 'Unit',
    controllerId: crypto.randomUUID(),
    channel: 1,
    countsInTotal: true,
    connection: { driver: 'modbus', host: '127.0.0.1', profile },
  });
  return error?.issues.map((issue) => issue.params.code) ?? [];
}

test.each([
  ['relay', ['state:coil']],
  ['motor', ['state:holdingRegister', 'level:holdingRegister']],
  ['meter', ['kW:inputRegister', 'kWh:holdingRegister']],
  ['sensor', ['co2:inputRegister']],
  ['input', ['state:discreteInput']],
])('type %s accepts the register map %j', (type, registers) => {
  expect(listProblemCodes(type, registers)).toEqual([]);
});

test.each([
  ['relay', ['state:discreteInput'], 'readOnlyTable'],
  ['relay', ['state:coil', 'state:coil'], 'duplicateRegister'],
  ['motor', ['state:coil'], 'registerMissing'],
  ['meter', ['kW:coil'], 'registerTableRequired'],
  ['sensor', ['kW:inputRegister'], 'metricNotSupported'],
])('type %s refuses the register map %j with %s', (type, registers, expectedCode) => {
  expect(listProblemCodes(type, registers)).toEqual([expectedCode]);
});
