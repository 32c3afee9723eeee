import { ListSection } from '@/components/ListSection';
import { RadioItem } from '@/components/RadioItem';
import { Sheet } from '@/components/Sheet';
import { changeLanguage } from '@/data/language';
import { useDevice } from '@/device/adapters';
import { getLanguage, t, type Language } from '@/i18n';

const LANGUAGES: Language[] = ['ar', 'en'];

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { layoutDirection } = useDevice();

  function selectLanguage(language: Language) {
    onClose();
    if (language !== getLanguage()) void changeLanguage(language, layoutDirection);
  }

  return (
    <Sheet
      title={t('settings.language.title')}
      subtitle={t('settings.language.hint')}
      onClose={onClose}
    >
      <ListSection>
        {LANGUAGES.map(language => (
          <RadioItem
            key={language}
            title={t(`settings.language.names.${language}`)}
            isSelected={language === getLanguage()}
            onSelect={() => selectLanguage(language)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
