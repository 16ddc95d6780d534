import { changeScoring, MAX_ROUND_ROBIN_PLAYER_COUNT } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useSetupForm, type SetupForm, type SetupFormOptions } from "../../hooks/setup/useSetupForm";
import { useLayout } from "../../layout/useLayout";
import {
  AppText,
  Button,
  Card,
  Column,
  Divider,
  ErrorNotice,
  GroupPicker,
  Icon,
  Row,
  Screen,
  ScrollPane
} from "../ui";
import { CourtsCard } from "./CourtsCard";
import { EstimateCard } from "./estimate/EstimateCard";
import { NameField } from "./NameField";
import { AttendanceFields } from "./AttendanceFields";
import { ScoringStepper } from "./ScoringFields";
import { SetupPanes } from "./SetupPanes";
import { SETUP_TITLES } from "./setupText";

const ROUND_ROBIN = {
  icon: "sync-outline",
  title: "Round robin",
  description: `Up to ${MAX_ROUND_ROBIN_PLAYER_COUNT} players: everyone plays everyone`
} as const;
const ELIMINATION = {
  icon: "git-network-outline",
  title: "Single elimination",
  description: `From ${MAX_ROUND_ROBIN_PLAYER_COUNT + 1} players, with a third-place match. For pools, start a full tournament.`
} as const;

function FormatCard({ form: { setup, updateDraft } }: { form: SetupForm }): ReactElement {
  const [{ players, scoring }] = setup.sides;
  const { icon, title, description } =
    players.length <= MAX_ROUND_ROBIN_PLAYER_COUNT ? ROUND_ROBIN : ELIMINATION;
  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} size={28} color="accentText" />
        <Column gap="none" flex>
          <AppText variant="section" headingLevel={2}>
            {title}
          </AppText>
          <AppText color="muted">{description}</AppText>
        </Column>
      </Row>
      <Divider />
      <ScoringStepper
        scoring={scoring}
        onChange={(nextScoring) => updateDraft((draft) => changeScoring(draft, [0], nextScoring))}
      />
    </Card>
  );
}

export function QuickSetup(options: SetupFormOptions): ReactElement {
  const form = useSetupForm("quick", options);
  const { group, setup } = form;
  const { isTablet } = useLayout();
  return (
    <Screen
      title={SETUP_TITLES.quick}
      subtitle={group.name}
      layout="fill"
      toolbar={<GroupPicker groupId={group.id} onChange={form.selectGroup} />}
      footer={
        <>
          <ErrorNotice error={setup.error ?? form.saveError} />
          <Button
            variant="primary"
            icon="play"
            label="Start"
            blocksDoubleTap
            isPending={form.isSaving}
            onPress={form.submitDraft}
          />
        </>
      }
    >
      <SetupPanes
        renderMainPane={(trailingContent) => (
          <ScrollPane>
            {!isTablet && <FormatCard form={form} />}
            <AttendanceFields form={form} />
            {trailingContent}
          </ScrollPane>
        )}
      >
        {isTablet && <FormatCard form={form} />}
        <CourtsCard form={form} />
        <EstimateCard form={form} />
        <NameField form={form} side={setup.sides[0]} />
      </SetupPanes>
    </Screen>
  );
}
