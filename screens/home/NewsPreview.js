import SectionLabel from "../../components/common/SectionLabel.js";
import NewsCard from "../../components/news/NewsCard.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useNewsFeed } from "../../services/queries/news.js";

const PREVIEW_COUNT = 2;

/** It renders nothing when there is no news. */
const NewsPreview = () => {
  const { t } = useTranslation();
  const { data: newsItems = [] } = useNewsFeed();
  if (newsItems.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("home.latestNews")}</SectionLabel>
      {newsItems.slice(0, PREVIEW_COUNT).map((newsItem) => (
        <NewsCard key={newsItem.id} newsItem={newsItem} />
      ))}
    </>
  );
};

export default NewsPreview;
