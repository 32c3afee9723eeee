import { EditShortcutsScreen } from '@/features/shortcuts';

export default EditShortcutsScreen;
