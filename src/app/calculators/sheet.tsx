export { SheetScreen as default } from '../../components/tools/SheetScreen';
