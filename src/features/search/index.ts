export { HighlightedText } from './components/HighlightedText';
export { SearchLauncher } from './components/SearchLauncher';
export { SpellingSuggestion } from './components/SpellingSuggestion';
export { useCatalogSearch } from './hooks/useCatalogSearch';
export { SearchScreen } from './screens/SearchScreen';
