import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Receipt from 'lucide-react-native/icons/receipt';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Screen } from '@/layouts/Screen.layout';
import { useHealthWording } from '@/stores/health/healthWording';
import { BILLING_WORDING } from './billingWording';

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen title="Not medical advice">
      <Statement icon={NotebookText} title="A journal, not a doctor">
        Sleep Journal is not medical advice and makes no diagnosis. It only compares your nights
        with your own usual.
      </Statement>
      <Statement icon={Watch} title="Watches estimate">
        Sleep stages and heart rate are your watch’s estimates. Patterns with your tags show what
        went together, not what caused what.
      </Statement>
      <Statement icon={Stethoscope} title="When to see a doctor">
        See a doctor about anything that persists or worries you, whatever your score says.
      </Statement>
    </Screen>
  );
}

export function PrivacyScreen(): ReactElement {
  const { healthStoreName } = useHealthWording();
  return (
    <Screen title="Privacy">
      <Statement icon={Smartphone} title="Stays on your phone">
        There is no account, server or analytics. Every calculation happens on this phone, and only
        purchases use the network.
      </Statement>
      <Statement icon={HeartPulse} title="What is read and kept">
        {`Sleep and heart rate are read from ${healthStoreName} to explain your nights. Nothing is written there. Your journal also keeps what you add: notes, tags, how you felt, your own times and experiments.`}
      </Statement>
      <Statement icon={CloudOff} title="Not in cloud backups">
        Your journal is kept out of cloud backups. Only a direct transfer from one Android phone to
        another can carry it along. To keep it safe, or before you change phones, save an export.
      </Statement>
      <Statement icon={Share} title="Yours to take or erase">
        The app sends nothing by itself. When you share an export or a sleep diary, anyone who has
        the file can read it. You can erase everything in Settings.
      </Statement>
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  const { providerName, subscriptionsPath } = BILLING_WORDING;
  return (
    <Screen title="Terms of use">
      <Statement icon={BadgeCheck} title="What you pay for">
        A purchase unlocks Reports and the comparison on each tag’s page. Your nights, scores,
        charts, readings, experiments, sleep diary and exports are free, and stay yours when a plan
        ends.
      </Statement>
      <Statement icon={CalendarSync} title="The yearly plan renews">
        {`You are charged when the free trial ends, and then once a year. To stop that, cancel at least 24 hours earlier in ${subscriptionsPath}. Deleting the app does not cancel it. Lifetime is paid once.`}
      </Statement>
      <Statement icon={Receipt} title="Payments and refunds">
        {`Payments and refunds go through ${providerName}, whose standard terms for apps also apply.`}
      </Statement>
      <Statement icon={Stethoscope} title="For your own information">
        Sleep Journal is not medical advice and makes no diagnosis.
      </Statement>
    </Screen>
  );
}

interface StatementProps {
  icon: LucideIcon;
  title: string;
  children: string;
}

function Statement({ icon, title, children }: StatementProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <Heading className="flex-1">{title}</Heading>
      </View>
      <AppText color="muted">{children}</AppText>
    </Card>
  );
}
