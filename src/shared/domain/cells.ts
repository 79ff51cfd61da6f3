interface Look {
  readonly align?: 'left' | 'right';
  readonly height?: number;
  readonly fontSize?: number;
  readonly fontWeight?: 'bold';
  readonly backgroundColor?: string;
  readonly topBorderStyle?: 'thin';
  readonly bottomBorderStyle?: 'thin';
}

interface TextCell extends Look {
  readonly value?: string;
}

interface FigureCell extends Look {
  /** With a formula it is the result, for viewers that do not calculate. */
  readonly value?: number;
  readonly formula?: string;
  readonly format: string;
}

/** A spreadsheet's cell, as plain data that can be sent to a worker. */
export type Cell = TextCell | FigureCell | string | number | null;

export type Row = Cell[];
