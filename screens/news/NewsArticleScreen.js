import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import ExpandablePhoto from "../../components/files/ExpandablePhoto.js";
import { hasUsableData } from "../../components/layout/QueryState.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import ConfirmModal from "../../components/modals/ConfirmModal.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useDeleteNewsItem, useNewsArticle } from "../../services/queries/news.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import { layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import { showToast } from "../../utils/toasts.js";

const Article = ({ newsItem: { title, body, imageKey, projectName, authorName, publishedAt } }) => {
  const { formatDate } = useFormat();
  return (
    <Card style={layout.stack}>
      {imageKey && (
        <ExpandablePhoto fileKey={imageKey} name={title} variant="original" style={styles.image} />
      )}
      <View style={layout.tightStack}>
        <Text variant="label">{projectName}</Text>
        <Text variant="headline" role="heading" aria-level={2} selectable>
          {title}
        </Text>
        <Text variant="meta">{joinDetails(formatDate(publishedAt), authorName)}</Text>
      </View>
      <Text variant="large" selectable>
        {body}
      </Text>
    </Card>
  );
};

const NewsArticleScreen = ({ params: { newsId } }) => {
  const { t } = useTranslation();
  const { openLink, goBack } = useRouter();
  const canManage = useSession().hasPermission("news.manage");
  const query = useNewsArticle(newsId);
  const deleteNewsItem = useDeleteNewsItem(newsId);
  const deleteModal = useModal();
  useMarkLinkRead(`/news/${newsId}`);

  const handleDelete = async () => {
    await deleteNewsItem.mutateAsync();
    showToast(t("news.deleted"));
    goBack();
  };

  const primaryAction = canManage && hasUsableData(query) && (
    <ButtonRow>
      <Button
        title={t("common.edit")}
        icon="create-outline"
        variant="secondary"
        onPress={() => openLink(`/news/${newsId}/edit`)}
      />
      <Button
        title={t("common.delete")}
        icon="trash-outline"
        variant="danger"
        onPress={deleteModal.open}
      />
    </ButtonRow>
  );

  return (
    <>
      <ScrollScreen hasHero title={t("news.title")} query={query} primaryAction={primaryAction}>
        {(newsItem) => <Article newsItem={newsItem} />}
      </ScrollScreen>
      <ConfirmModal
        visible={deleteModal.visible}
        variant="danger"
        title={t("news.deleteTitle")}
        message={t("news.deleteMessage")}
        confirmTitle={t("common.delete")}
        onConfirm={handleDelete}
        onClose={deleteModal.close}
      />
    </>
  );
};

const styles = StyleSheet.create({ image: { width: "100%", aspectRatio: 3 / 2 } });

export default NewsArticleScreen;
