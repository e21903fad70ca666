export { default } from '../src/components/shell/NotHere';
