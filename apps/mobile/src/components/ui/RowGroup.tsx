import { Children, Fragment, isValidElement } from 'react';

import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

type RowGroupProps = Omit<CardProps, 'title' | 'bare'>;

/** A card of rows with a line between them. With no rows it draws nothing. */
export const RowGroup = ({ children, className = '', ...rest }: RowGroupProps) => {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card bare className={`rounded-xl px-3.5 ${className}`} {...rest}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};
