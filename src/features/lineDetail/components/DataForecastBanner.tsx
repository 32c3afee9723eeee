import TrendingDown from 'lucide-react-native/icons/trending-down';
import { Banner } from '@/components/Banner';
import type { Line } from '@/data/api/schema';
import { useDataForecast } from '../hooks/useDataForecast';

export function DataForecastBanner({ line }: { line: Line }) {
  const { isKnown, needsData, message, action } = useDataForecast(line);
  if (!isKnown) return null;
  return (
    <Banner
      tone={needsData ? 'warning' : 'primary'}
      icon={TrendingDown}
      message={message}
      action={action}
    />
  );
}
