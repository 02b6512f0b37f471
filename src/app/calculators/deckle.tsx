export { DeckleScreen as default } from '../../components/tools/deckle/DeckleScreen';
