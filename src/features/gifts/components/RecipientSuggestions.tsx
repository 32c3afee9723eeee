import CardSim from 'lucide-react-native/icons/card-sim';
import History from 'lucide-react-native/icons/history';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { getLineName } from '@/components/lines/lineLabels';
import { useGiftsQuery } from '@/data/queries/gifts';
import { useLines } from '@/data/queries/home';
import { formatMsisdn, formatMsisdnForInput, parseMsisdn } from '@/domain/lines/msisdn';

const MAX_SUGGESTION_COUNT = 8;

interface RecipientSuggestionsProps {
  senderMsisdn: string;
  /** The text of the recipient field. */
  value: string;
  onChange: (text: string) => void;
}

/** Recent recipients, then the user's other lines. */
export function RecipientSuggestions({ senderMsisdn, value, onChange }: RecipientSuggestionsProps) {
  const lines = useLines();
  const sentGifts = useGiftsQuery('sent').data ?? [];
  const candidates = [
    ...sentGifts.map(gift => gift.counterpartMsisdn),
    ...lines.map(line => line.msisdn),
  ];
  const msisdns = [...new Set(candidates)].filter(msisdn => msisdn !== senderMsisdn);
  if (msisdns.length === 0) return null;

  return (
    <ChipBar>
      {msisdns.slice(0, MAX_SUGGESTION_COUNT).map(msisdn => {
        const ownLine = lines.find(line => line.msisdn === msisdn);
        return (
          <Chip
            key={msisdn}
            role="radio"
            icon={ownLine ? CardSim : History}
            label={ownLine ? getLineName(ownLine) : formatMsisdn(msisdn)}
            isSelected={msisdn === parseMsisdn(value)}
            onPress={() => onChange(formatMsisdnForInput(msisdn))}
          />
        );
      })}
    </ChipBar>
  );
}
