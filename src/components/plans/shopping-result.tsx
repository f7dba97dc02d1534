import type { ReactElement } from 'react';

import { useCommand, useWorkshop } from '@/hooks/use-command';
import { useNewId } from '@/hooks/use-device';
import { useSlicedTask } from '@/hooks/use-sliced-task';
import { formatSize } from '@/lib/length/format-length';
import { formatCount } from '@/lib/text/phrases';
import type { Size } from '@/model/geometry';
import { planShoppingList, type ShoppingList } from '@/workflows/plans/plan-shopping-list';
import type { ProjectDetail } from '@/workflows/projects/load-project';
import { addStock } from '@/workflows/stock/add-stock';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Tile } from '../ui/icon';
import { Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { Caption, Text } from '../ui/text';
import { useGeneratePlans } from './use-generate-plans';

export function ShoppingResult({ detail, shopSizes }: { detail: ProjectDetail; shopSizes: Size[] }): ReactElement {
  const { project, material } = detail;
  const newId = useNewId();
  const workshop = useWorkshop();
  const { runTask } = useCommand();
  const generatePlans = useGeneratePlans('dismissTo');
  const task = useSlicedTask((observer) => planShoppingList(workshop, { projectId: project.id, shopSizes }, observer));

  function addAndReplan({ batches, layouts }: ShoppingList): void {
    runTask(async () => {
      await addStock(workshop, { newId, materialId: material.id, batches });
      generatePlans({ projectId: project.id, purchaseLayouts: layouts });
    });
  }

  if (task.status === 'failed') return <Notice tone="danger" message={task.message} />;
  if (task.status === 'running') {
    return (
      <Card>
        <Text color="neutral">Working out what to buy…</Text>
        <ProgressBar label="Planning progress" progress={task.progress} />
      </Card>
    );
  }

  const { batches, unplacedCount } = task.result;
  return (
    <>
      {unplacedCount > 0 && (
        <Notice
          tone="warning"
          message={`These sizes can’t hold ${formatCount(unplacedCount, 'piece')}. Tick a larger size as well.`}
        />
      )}
      {unplacedCount === 0 && batches.length === 0 && (
        <Notice
          tone="success"
          message="Nothing to buy: the stock that you have is enough."
          action={{ label: 'Plan again', onPress: () => addAndReplan(task.result) }}
        />
      )}
      {batches.length > 0 && (
        <Card>
          {batches.map((batch, index) => (
            <Row key={index} gap="md">
              <Tile icon="cart-outline" />
              <Text variant="figure">
                Buy {batch.quantity} of {formatSize(batch, material.unit)}
              </Text>
            </Row>
          ))}
          <Caption>On top of what you have. Nothing enters your inventory until you add it.</Caption>
          <Button label="Add to inventory and plan again" onPress={() => addAndReplan(task.result)} />
        </Card>
      )}
    </>
  );
}
