import { DeleteAuditButton } from '../../components/modals/audits/DeleteAuditButton';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { RootStack } from '../RootStack';
import { AuditDetailsScreen } from './AuditDetailsScreen';
import { AuditRunScreen } from './AuditRunScreen';
import { NewAuditScreen } from './NewAuditScreen';
import { ReportScreen } from './ReportScreen';

const withDelete =
  (title: string) =>
  ({ route }: Pick<ScreenProps<'AuditRun' | 'Report'>, 'route'>) => ({
    title,
    headerRight: () => <DeleteAuditButton auditId={route.params.auditId} />,
  });

export const auditScreens = (
  <RootStack.Group screenOptions={{ title: 'Auditoria' }}>
    <RootStack.Screen name="NewAudit" component={NewAuditScreen} />
    <RootStack.Screen name="AuditDetails" component={AuditDetailsScreen} />
    <RootStack.Screen
      name="AuditRun"
      component={AuditRunScreen}
      options={withDelete('Auditoria')}
    />
    <RootStack.Screen name="Report" component={ReportScreen} options={withDelete('Relatório')} />
  </RootStack.Group>
);
