export { PapersScreen as default } from '../../components/papers/PapersScreen';
