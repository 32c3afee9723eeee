import { router } from 'expo-router';
import { useCurrentTime } from '@/components/useCurrentTime';
import type { Line } from '@/data/api/schema';
import { forecastData } from '@/domain/lines/dataForecast';
import { t } from '@/i18n';

/** The forecast's message, with an action that opens the data bundles when data will not last. */
export function useDataForecast(line: Line) {
  const forecast = forecastData(line, useCurrentTime(60_000));
  const needsData = forecast.outcome === 'insufficient' || forecast.outcome === 'exhausted';
  const canAddData = needsData && line.status !== 'suspended';

  return {
    isKnown: forecast.outcome !== 'unknown',
    needsData,
    message:
      forecast.outcome === 'insufficient'
        ? t('lineDetail.forecast.insufficient', {
            days: t('units.days', { count: forecast.dayCount }),
          })
        : t(`lineDetail.forecast.${forecast.outcome}`),
    action: canAddData ? { label: t('lineDetail.addData'), onPress: openDataBundles } : undefined,
  };
}

function openDataBundles() {
  router.navigate('/services?category=data');
}
