import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/form/Field';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Photo} from '../../../components/Photo';
import {QuantityStepper} from '../../../components/QuantityStepper';
import {SearchField} from '../../../components/SearchField';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {getSectionVisual} from '../../../theme/menuVisuals';
import {formatSizeName} from '../../../utils/menuEntries';
import {joinDetails, matchesQuery} from '../../../utils/text';
import {
  type ComboLineValues,
  MAX_COMBO_LINE_COUNT,
  resolveLines,
  setLineQuantity,
} from '../comboForm';
import type {ProductSize} from '../editorMenu';

const MAX_LISTED_PRODUCT_COUNT = 40;

interface ComboLinesFieldProps {
  products: readonly ProductSize[];
  lines: readonly ComboLineValues[];
  onChange: (lines: ComboLineValues[]) => void;
  error?: string;
}

export function ComboLinesField({
  products,
  lines,
  onChange,
  error,
}: ComboLinesFieldProps) {
  const {t} = useTranslation(['menuEditor', 'menu', 'common']);
  const {formatPrice} = useFormatters();
  // Null while the picker is closed.
  const [query, setQuery] = useState<string | null>(null);
  const parts = resolveLines(lines, products);
  const totalKurus = parts.reduce(
    (total, {size, quantity}) => total + size.price_kurus * quantity,
    0,
  );
  const matches =
    query === null
      ? []
      : products.filter(({section, item, size}) =>
          matchesQuery(`${section.name} ${item.name} ${size.label}`, query),
        );
  const closePicker = () => setQuery(null);

  function renderProduct({section, item, size}: ProductSize) {
    const quantity = lines.find(line => line.sizeId === size.id)?.quantity ?? 0;
    return (
      <ListRow
        key={size.id}
        title={item.name}
        subtitle={joinDetails([size.label, formatPrice(size.price_kurus)])}
        leading={
          <Photo
            image={item.photo}
            visual={getSectionVisual(section)}
            size={40}
          />
        }
        action={
          <QuantityStepper
            name={formatSizeName(item.name, size.label)}
            value={quantity}
            disabled={quantity === 0 && lines.length >= MAX_COMBO_LINE_COUNT}
            onChange={value => onChange(setLineQuantity(lines, size.id, value))}
          />
        }
      />
    );
  }

  return (
    <Field
      label={t('combo.contents')}
      detail={
        parts.length > 0
          ? t('combo.separately', {amount: formatPrice(totalKurus)})
          : undefined
      }
      error={error}>
      <ListGroup>
        {parts.map(renderProduct)}
        <ListRow
          icon="plus"
          title={t('combo.addProduct')}
          onPress={() => setQuery('')}
        />
      </ListGroup>
      <BottomSheet
        isVisible={query !== null}
        onClose={closePicker}
        title={t('combo.addProduct')}
        footer={
          <Button label={t('common:actions.done')} onPress={closePicker} />
        }>
        <SearchField
          value={query ?? ''}
          onChangeText={setQuery}
          placeholder={t('search')}
        />
        {matches.length > 0 ? (
          <ListGroup
            footnote={
              matches.length > MAX_LISTED_PRODUCT_COUNT
                ? t('combo.searchForMore')
                : undefined
            }>
            {matches.slice(0, MAX_LISTED_PRODUCT_COUNT).map(renderProduct)}
          </ListGroup>
        ) : (
          <Text color="textSecondary" align="center">
            {t('menu:noResults.title', {query})}
          </Text>
        )}
      </BottomSheet>
    </Field>
  );
}
