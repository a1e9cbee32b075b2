import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/domain/format';
import type { Product, ProductId } from '@/lib/billing/types';
import { purchaseProduct } from '@/stores/billing/billing.actions';
import { usePlayHaptic, useSession } from '@/stores/session/SessionContext';

interface PlanText {
  title: string;
  price: string;
  actionLabel: string;
  terms: string;
}

/** The billing products, the purchase button and the selected product's terms. */
export function PlanPicker({ products }: { products: Product[] }): ReactElement {
  const session = useSession();
  const playHaptic = usePlayHaptic();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly_trial');
  const [isPurchasing, setIsPurchasing] = useState(false);
  const selected = products.find(({ id }) => id === selectedId) ?? products[0];

  async function buyProduct({ id }: Product): Promise<void> {
    setIsPurchasing(true);
    await purchaseProduct(session, id);
    setIsPurchasing(false);
  }

  return (
    <View className="gap-3">
      {products.map((product) => {
        const { title, price } = describePlan(product);
        const isSelected = product === selected;
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${title}, ${price}`}
            isDisabled={isPurchasing}
            onPress={() => {
              playHaptic('selection');
              setSelectedId(product.id);
            }}
            className={cn(
              'flex-row items-center gap-3 rounded-3xl border-2 bg-surface p-3.5',
              isSelected ? 'border-accent' : 'border-surface',
            )}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'muted'}
              size={24}
            />
            <View className="flex-1">
              <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <AppText variant="heading">{title}</AppText>
                {product.trialDayCount > 0 && <Badge isAccented label="Free trial" />}
              </View>
              <AppText variant="detail" color="muted">
                {price}
              </AppText>
            </View>
          </Touchable>
        );
      })}
      {selected && (
        <>
          <Button
            label={describePlan(selected).actionLabel}
            isBusy={isPurchasing}
            onPress={() => buyProduct(selected)}
          />
          <AppText variant="caption" color="muted" className="px-2 text-center">
            {describePlan(selected).terms}
          </AppText>
        </>
      )}
    </View>
  );
}

function describePlan({ id, displayPrice, trialDayCount }: Product): PlanText {
  if (id === 'lifetime') {
    return {
      title: 'Lifetime',
      price: `${displayPrice}, paid once`,
      actionLabel: 'Buy lifetime',
      terms: 'One payment, with nothing to renew.',
    };
  }
  const hasTrial = trialDayCount > 0;
  const trialText = hasTrial ? `${formatCount(trialDayCount, 'day')} free, then ` : '';
  return {
    title: 'Yearly',
    price: `${trialText}${displayPrice} a year`,
    actionLabel: hasTrial ? 'Start free trial' : 'Subscribe',
    terms: `Renews at ${displayPrice} a year until you cancel, which you can do at any time in your store account.`,
  };
}
