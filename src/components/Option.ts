/** One choice of a picker, a chip row or a segmented control. */
export interface Option<T> {
  value: T;
  label: string;
}
