/**
 * Splits `batches` into at least one consecutive part of at most `maxRowCount` rows, without
 * splitting a batch. Each part must be consumed before the next one is requested.
 */
export async function* splitBatches<Row>(
  batches: AsyncIterable<Row[]>,
  maxRowCount: number,
): AsyncGenerator<AsyncIterable<Row[]>> {
  const iterator = batches[Symbol.asyncIterator]();
  let next = await iterator.next();

  async function* takePart() {
    let rowCount = 0;
    while (!next.done && (rowCount === 0 || rowCount + next.value.length <= maxRowCount)) {
      rowCount += next.value.length;
      yield next.value;
      next = await iterator.next();
    }
  }

  do {
    yield takePart();
  } while (!next.done);
}
