import {
  divideIntoSections,
  MAX_SECTION_COUNT,
  MAX_SECTION_TITLE_LENGTH,
  sumValues,
  type DraftContent,
  type TestSection,
} from '@lamplight/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconButton,
  Notice,
  Row,
  SwitchRow,
  Text,
  TextField,
} from '../../../components';
import { CountField } from '../numberFields';
import type { DraftEditor } from '../useDrafts';

const MIN_SECTION_COUNT = 2;

interface SectionFieldsProps {
  content: DraftContent;
  editor: DraftEditor;
  error: string | undefined;
}

export function SectionFields({ content, editor, error }: SectionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { sections } = content;

  function setSectionCount(sectionCount: number): void {
    editor.editContent(current => divideIntoSections(current, sectionCount));
  }

  function setSection(sectionIndex: number, changes: Partial<TestSection>): void {
    editor.setFields({
      sections: sections.map((section, index) =>
        index === sectionIndex ? { ...section, ...changes } : section,
      ),
    });
  }

  return (
    <>
      <SwitchRow
        title={t('authoring.sections.switch')}
        subtitle={t('authoring.sections.switchHint')}
        value={sections.length > 0}
        onChange={isOn => setSectionCount(isOn ? MIN_SECTION_COUNT : 0)}
      />
      {sections.length > 0 && (
        <Card gap="sm">
          <Row>
            <Column gap="none" fill>
              <Text variant="label">
                {t('authoring.sections.count', { count: sections.length })}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('authoring.questionCount', {
                  count: sumValues(sections.map(section => section.questionCount)),
                })}
                {' · '}
                {t('common.time.minutes', {
                  minutes: sumValues(sections.map(section => section.durationMin)),
                })}
              </Text>
            </Column>
            <IconButton
              icon={Minus}
              accessibilityLabel={t('authoring.sections.remove')}
              isDisabled={sections.length <= MIN_SECTION_COUNT}
              onPress={() => setSectionCount(sections.length - 1)}
            />
            <IconButton
              icon={Plus}
              accessibilityLabel={t('authoring.sections.add')}
              isDisabled={sections.length >= MAX_SECTION_COUNT}
              onPress={() => setSectionCount(sections.length + 1)}
            />
          </Row>
          <Row aria-hidden>
            <Text variant="caption" color="textSecondary" fill>
              {t('authoring.sections.nameColumn')}
            </Text>
            {(['questionsColumn', 'minutesColumn'] as const).map(column => (
              <Text
                key={column}
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={styles.numberColumn}
              >
                {t(`authoring.sections.${column}`)}
              </Text>
            ))}
          </Row>
          {sections.map((section, index) => {
            const name = t('authoring.sections.name', { number: index + 1 });
            return (
              <Row key={index}>
                <Column fill>
                  <TextField
                    label={`${name}, ${t('authoring.sections.nameColumn')}`}
                    isLabelHidden
                    placeholder={name}
                    maxLength={MAX_SECTION_TITLE_LENGTH}
                    value={section.title}
                    onChangeText={title => setSection(index, { title })}
                  />
                </Column>
                <Column style={styles.numberColumn}>
                  <CountField
                    label={`${name}, ${t('authoring.sections.questionsColumn')}`}
                    isLabelHidden
                    value={section.questionCount || null}
                    onChange={questionCount =>
                      setSection(index, { questionCount: questionCount ?? 0 })
                    }
                  />
                </Column>
                <Column style={styles.numberColumn}>
                  <CountField
                    label={`${name}, ${t('authoring.sections.minutesColumn')}`}
                    isLabelHidden
                    value={section.durationMin || null}
                    onChange={durationMin => setSection(index, { durationMin: durationMin ?? 0 })}
                  />
                </Column>
              </Row>
            );
          })}
          {error && (
            <Notice
              tone="error"
              message={error}
              action={{
                label: t('authoring.sections.shareEqually'),
                onPress: () => setSectionCount(sections.length),
              }}
            />
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ numberColumn: { width: 66 } });
