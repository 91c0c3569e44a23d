import range from "lodash/range";

type EntryVisitor = (row: number, column: number, value: number) => void;
type Visitor = (column: number, value: number) => void;
type RowBuilder = {
  add: Visitor;
  /** Adds `weight` times a row of `matrix`. */
  addRow: (matrix: SparseMatrix, row: number, weight: number) => void;
};
type Shape = { rowCount: number; columnCount: number };

const DEFAULT_CAPACITY = 2 ** 18;

function copyInto<Items extends Uint32Array | Float32Array>(target: Items, source: Items): Items {
  target.set(source);
  return target;
}

/** An immutable matrix of positive values, in compressed sparse row format. */
export class SparseMatrix {
  private constructor(
    readonly shape: Shape,
    private readonly rowStarts: Uint32Array,
    private readonly columns: Uint32Array,
    private readonly values: Float32Array,
  ) {}

  /** Sums the values that `fillRow` adds to each cell, and keeps the sums above `minValue`. */
  static fromRows(
    shape: Shape,
    fillRow: (row: number, builder: RowBuilder) => void,
    { minValue = 0, capacity = DEFAULT_CAPACITY } = {},
  ): SparseMatrix {
    const rowStarts = new Uint32Array(shape.rowCount + 1);
    let columns = new Uint32Array(capacity);
    let values = new Float32Array(capacity);
    let length = 0;
    const sums = new Float64Array(shape.columnCount);
    const filledColumns: number[] = [];

    function add(column: number, value: number): void {
      const sum = sums[column] ?? 0;
      if (sum === 0 && value > 0) {
        filledColumns.push(column);
      }
      sums[column] = sum + value;
    }

    function addRow(matrix: SparseMatrix, row: number, weight: number): void {
      const end = matrix.rowStarts[row + 1] ?? 0;
      for (let index = matrix.rowStarts[row] ?? 0; index < end; index++) {
        add(matrix.columns[index] ?? 0, weight * (matrix.values[index] ?? 0));
      }
    }

    for (let row = 0; row < shape.rowCount; row++) {
      fillRow(row, { add, addRow });
      const maxLength = length + filledColumns.length;
      if (maxLength > columns.length) {
        columns = copyInto(new Uint32Array(2 * maxLength), columns);
        values = copyInto(new Float32Array(2 * maxLength), values);
      }
      for (const column of filledColumns.splice(0)) {
        const sum = sums[column] ?? 0;
        sums[column] = 0;
        if (sum > minValue) {
          columns[length] = column;
          values[length] = sum;
          length += 1;
        }
      }
      rowStarts[row + 1] = length;
    }
    return new SparseMatrix(shape, rowStarts, columns, values);
  }

  /** Sums the values that `fill` adds to each cell, in any order. */
  static fromEntries(shape: Shape, fill: (add: EntryVisitor) => void): SparseMatrix {
    const rows: number[] = [];
    const columns: number[] = [];
    const values: number[] = [];
    fill((row, column, value) => {
      rows.push(row);
      columns.push(column);
      values.push(value);
    });
    const unmerged = SparseMatrix.fromUniqueEntries(shape, (add) =>
      rows.forEach((row, index) => add(row, columns[index] ?? 0, values[index] ?? 0)),
    );
    return SparseMatrix.sum(shape, [[unmerged, 1]]);
  }

  /** Does not merge entries of one cell. The first call of `fill` measures the rows and the second writes them. */
  static fromUniqueEntries(shape: Shape, fill: (add: EntryVisitor) => void): SparseMatrix {
    const rowStarts = new Uint32Array(shape.rowCount + 1);
    fill((row) => {
      rowStarts[row] = (rowStarts[row] ?? 0) + 1;
    });
    let length = 0;
    rowStarts.forEach((rowLength, row) => {
      length += rowLength;
      rowStarts[row] = length;
    });
    const columns = new Uint32Array(length);
    const values = new Float32Array(length);
    // Each row is written backwards from its end, which leaves rowStarts at its start.
    fill((row, column, value) => {
      const index = (rowStarts[row] ?? 0) - 1;
      rowStarts[row] = index;
      columns[index] = column;
      values[index] = value;
    });
    return new SparseMatrix(shape, rowStarts, columns, values);
  }

  static sum(shape: Shape, addends: [matrix: SparseMatrix, weight: number][]): SparseMatrix {
    return SparseMatrix.fromRows(shape, (row, { addRow }) => {
      for (const [matrix, weight] of addends) {
        addRow(matrix, row, weight);
      }
    });
  }

  forEachInRow(row: number, visit: Visitor): void {
    const end = this.rowStarts[row + 1] ?? 0;
    for (let index = this.rowStarts[row] ?? 0; index < end; index++) {
      visit(this.columns[index] ?? 0, this.values[index] ?? 0);
    }
  }

  /** Returns, for each row, the sum of `getAddend` over its cells. */
  sumRows(getAddend: (value: number, column: number) => number): Float64Array {
    return new Float64Array(this.shape.rowCount).map((_, row) => {
      let sum = 0;
      this.forEachInRow(row, (column, value) => {
        sum += getAddend(value, column);
      });
      return sum;
    });
  }

  /** A cell that `getValue` maps to 0 is dropped. */
  map(getValue: (value: number, row: number, column: number) => number): SparseMatrix {
    return SparseMatrix.fromRows(
      this.shape,
      (row, { add }) =>
        this.forEachInRow(row, (column, value) => add(column, getValue(value, row, column))),
      { capacity: this.rowStarts.at(-1) },
    );
  }

  transpose(): SparseMatrix {
    const { rowCount, columnCount } = this.shape;
    return SparseMatrix.fromUniqueEntries(
      { rowCount: columnCount, columnCount: rowCount },
      (add) => {
        for (let row = 0; row < rowCount; row++) {
          this.forEachInRow(row, (column, value) => add(column, row, value));
        }
      },
    );
  }

  /** Keeps the `count` largest cells of each row. A lower column wins a tie. */
  keepLargest(count: number): SparseMatrix {
    const { rowStarts, columns, values } = this;
    const compareCells = (first: number, second: number) =>
      (values[second] ?? 0) - (values[first] ?? 0) ||
      (columns[first] ?? 0) - (columns[second] ?? 0);
    return SparseMatrix.fromRows(this.shape, (row, { add }) => {
      const cells = range(rowStarts[row] ?? 0, rowStarts[row + 1]);
      for (const cell of cells.length > count ? cells.sort(compareCells).slice(0, count) : cells) {
        add(columns[cell] ?? 0, values[cell] ?? 0);
      }
    });
  }
}
