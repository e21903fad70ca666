import { useLargeText } from '../../hooks/useTextScale';
import Type from './Type';

const LONG_TITLE = 30;

/** A page's main heading. A long one, or one in large text, steps down a size. */
export default function Title({ title, ...props }) {
  const isModest = useLargeText() || title.length > LONG_TITLE;
  return (
    <Type role="heading" kind={isModest ? 'heading' : 'title'} {...props}>
      {title}
    </Type>
  );
}
