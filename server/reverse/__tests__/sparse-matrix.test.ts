import times from "lodash/times";

import { SparseMatrix } from "../indexing/sparse-matrix";

function createMatrix(rows: number[][], options?: object): SparseMatrix {
  return SparseMatrix.fromRows(
    { rowCount: rows.length, columnCount: rows[0].length },
    (row, { add }) => rows[row].forEach((value, column) => add(column, value)),
    options,
  );
}

function listRows(matrix: SparseMatrix): number[][] {
  return times(matrix.shape.rowCount, (row) => {
    const values = times(matrix.shape.columnCount, () => 0);
    matrix.forEachInRow(row, (column, value) => {
      values[column] = value;
    });
    return values;
  });
}

const ROWS = [
  [1, 0, 3],
  [0, 2, 2],
];

test("fromRows grows past its initial capacity", () => {
  expect(listRows(createMatrix(ROWS, { capacity: 1 }))).toEqual(ROWS);
});

test("fromRows drops the cells that do not exceed minValue", () => {
  expect(listRows(createMatrix([[1, 2, 3]], { minValue: 2 }))).toEqual([[0, 0, 3]]);
});

test("fromEntries sums the entries of one cell", () => {
  const matrix = SparseMatrix.fromEntries({ rowCount: 2, columnCount: 1 }, (add) => {
    add(1, 0, 2);
    add(0, 0, 1);
    add(1, 0, 3);
  });

  expect(listRows(matrix)).toEqual([[1], [5]]);
});

test("transpose swaps rows and columns", () => {
  expect(listRows(createMatrix(ROWS).transpose())).toEqual([
    [1, 0],
    [0, 2],
    [3, 2],
  ]);
});

test("sum applies the weight of each addend", () => {
  const first = createMatrix([[1, 1]]);
  const second = createMatrix([[0, 1]]);

  const sum = SparseMatrix.sum(first.shape, [
    [first, 2],
    [second, 10],
  ]);

  expect(listRows(sum)).toEqual([[2, 12]]);
});

test("keepLargest keeps the largest cells, and the lower column of a tie", () => {
  expect(listRows(createMatrix([[1, 2, 2, 3]]).keepLargest(2))).toEqual([[0, 2, 0, 3]]);
});
