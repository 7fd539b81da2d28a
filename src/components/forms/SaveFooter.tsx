import type { ReactElement } from 'react';
import type { ButtonProps } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { WriteButton } from '../WriteButton';

/** A form's main button, under the error of its last save. */
export function SaveFooter({ error, ...buttonProps }: ButtonProps & { error: unknown }): ReactElement {
  return (
    <>
      <ErrorNotice error={error} />
      <WriteButton {...buttonProps} />
    </>
  );
}
