import { useState } from 'react';
import { View } from 'react-native';
import { counted } from '../../../shared/domain/words';
import { Choice, Section } from '../../../shared/ui/kit';
import { textOf } from '../domain/lists/cells';
import type { Role } from '../domain/lists/columns';
import { holdsPrices, type Table } from '../domain/lists/tables';

const USUAL: [Role, string][] = [
  ['name', 'Name'],
  ['price', 'Price'],
  ['unit', 'Unit'],
  ['code', 'Code'],
  ['section', 'Section'],
  ['per', 'Price per'],
];

/** Shown only for a list that has them, as our own export does. */
const RARE: [Role, string][] = [
  ['currency', 'Currency'],
  ['basis', 'Basis'],
  ['covers', 'Coverage'],
];

/** As a spreadsheet letters it: A, B … AA. */
const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

function columnOptions({ headings, rows }: Table) {
  const sample = rows.slice(0, 50).map(row => row.cells);
  const length = Math.max(headings.length, ...sample.map(row => row.length));
  return Array.from({ length }, (_, index) => ({
    value: index,
    label: headings[index] || `Column ${letterOf(index)}`,
    detail: sample
      .map(row => textOf(row[index]).slice(0, 30))
      .filter(Boolean)
      .slice(0, 2)
      .join(' · '),
  })).filter(({ value, detail }) => headings[value] || detail);
}

export function ColumnFields({
  tables,
  onChange,
}: {
  tables: readonly Table[];
  onChange(tables: readonly Table[]): void;
}) {
  const [at, setAt] = useState(Math.max(0, tables.findIndex(holdsPrices)));
  const [roles] = useState(() => [
    ...USUAL,
    ...RARE.filter(([role]) => tables.some(({ columns }) => role in columns)),
  ]);
  const table = tables[at];
  const options = columnOptions(table);
  const leftOut = tables.filter(other => !holdsPrices(other)).length;
  const assign = (role: Role, index: number | undefined) =>
    onChange(
      tables.map(other =>
        other === table
          ? { ...table, columns: { ...table.columns, [role]: index } }
          : other,
      ),
    );

  return (
    <Section title="Columns">
      {tables.length > 1 && (
        <Choice
          label="Table"
          hint={`The list has ${tables.length} tables. ${leftOut > 0 ? `Left out, with no name or price column: ${leftOut}.` : 'All are imported.'}`}
          options={tables.map((other, value) => ({
            value,
            label: `${other.tab ? `${other.tab}, from` : 'From'} row ${other.firstRow}`,
            detail: `${counted(other.rows.length, 'row')}${holdsPrices(other) ? '' : ', left out'}`,
          }))}
          value={at}
          onChange={setAt}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {roles.map(([role, name]) => (
          <Choice<number | undefined>
            key={role}
            label={`${name} column`}
            className="w-[30%] min-w-[140px] grow"
            options={[{ value: undefined, label: 'None' }, ...options]}
            value={table.columns[role]}
            onChange={index => assign(role, index)}
          />
        ))}
      </View>
    </Section>
  );
}
