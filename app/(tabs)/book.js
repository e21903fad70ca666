import Book from '../../src/components/book/Book';
import ForShownChild from '../../src/components/shell/ForShownChild';

export default function BookTab() {
  return <ForShownChild page={Book} />;
}
