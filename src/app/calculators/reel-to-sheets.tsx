export { ReelToSheetsScreen as default } from '../../components/tools/ReelToSheetsScreen';
