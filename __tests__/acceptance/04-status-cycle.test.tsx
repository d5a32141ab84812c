import { screen } from '@testing-library/react-native';

import { launchProject, press, restartApp } from '../support/app';
import { createPlan } from '../support/plans';

test('each tap on the badge moves to the next status, which survives a restart', async () => {
  const plan = createPlan([{ title: 'Design' }]);
  const services = await launchProject(plan);
  const badgeId = `status-badge-${plan.ids.Design}`;

  for (const expectedStatus of [/In Progress/, /Completed/, /Not Started/]) {
    await press(screen.getByTestId(badgeId));
    expect(screen.getByTestId(badgeId)).toHaveTextContent(expectedStatus);

    await restartApp(services);
    await press(/^Kitchen renovation/);
    expect(screen.getByTestId(badgeId)).toHaveTextContent(expectedStatus);
  }
});
