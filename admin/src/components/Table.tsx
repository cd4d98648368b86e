import type { ReactNode } from 'react';
import type { List } from '../api/queries';
import { t } from '../i18n';
import { ActionButton } from './ActionButton';
import { Loaded } from './Loaded';

export type Column<Row> = [heading: string, cell: (row: Row) => ReactNode];

interface TableProps<Row> {
  list: List<Row>;
  columns: Column<Row>[];
  /** What to say when there are no rows. */
  empty: string;
}

export const MoreButton = ({ list }: { list: List<unknown> }): ReactNode =>
  list.hasNextPage && <ActionButton label={t('common.more')} onClick={list.fetchNextPage} />;

export const Table = <Row extends { id: string }>({
  list,
  columns,
  empty,
}: TableProps<Row>): ReactNode => (
  <Loaded query={list}>
    {(rows) =>
      rows.length === 0 ? (
        <p className="empty">{empty}</p>
      ) : (
        <>
          <div className="table">
            <table>
              <thead>
                <tr>
                  {columns.map(([heading]) => (
                    <th key={heading}>{heading}</th>
                  ))}
                </tr>
              </thead>
              <tbody>
                {rows.map((row) => (
                  <tr key={row.id}>
                    {columns.map(([heading, cell]) => (
                      <td key={heading} data-heading={heading}>
                        {cell(row)}
                      </td>
                    ))}
                  </tr>
                ))}
              </tbody>
            </table>
          </div>
          <MoreButton list={list} />
        </>
      )
    }
  </Loaded>
);
